import { TEST_START_MS } from '../../../../../test/factories/defaults';
import { insertSegment } from '../../../../../test/factories/segment.factory';
import { insertTrip } from '../../../../../test/factories/trip.factory';
import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';

describe('segment rotation', () => {
  it('closes a segment every 60 s and stores its start, duration and size', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(130_000);

    await app.recorder.stopTrip();

    expect(await app.listSegments()).toMatchObject([
      {
        index: 0,
        startedAt: TEST_START_MS,
        durationMs: 60_000,
        sizeBytes: 30e6,
        fileStatus: 'closed',
      },
      { index: 1, startedAt: TEST_START_MS + 60_000, durationMs: 60_000 },
      { index: 2, durationMs: 10_000, sizeBytes: 5e6, fileStatus: 'closed' },
    ]);
    expect(app.adapters.fileSystem.listFiles()).toHaveLength(3);
  });

  it('writes the row before it creates the file', async () => {
    const app = await createTestRecording();
    jest
      .spyOn(app.sqlDriver, 'executeBatch')
      .mockReturnValue(new Promise(() => {}));

    await app.startTrip();

    expect(app.adapters.camera.isRunning()).toBe(true);
    expect(app.adapters.fileSystem.listFiles()).toEqual([]);
  });

  it('starts the next segment while the database and the file system hang', async () => {
    const { adapters, sqlDriver } = await startTestRecording();
    jest
      .spyOn(sqlDriver, 'executeBatch')
      .mockReturnValue(new Promise(() => {}));
    jest
      .spyOn(adapters.fileSystem, 'getFileSize')
      .mockReturnValue(new Promise(() => {}));

    await adapters.clock.advanceTime(60_000);

    expect(adapters.camera.recorders[1].getState()).toBe('recording');
  });

  it.each([
    [999, 1],
    [1_000, 2],
  ])(
    'stopped %d ms into the second segment, keeps %d',
    async (durationMs, expectedCount) => {
      const app = await startTestRecording();
      await app.adapters.clock.advanceTime(60_000 + durationMs);

      await app.recorder.stopTrip();

      expect(await app.listSegments()).toHaveLength(expectedCount);
      expect(app.adapters.fileSystem.listFiles()).toHaveLength(expectedCount);
    },
  );

  it('keeps a final segment whose recorder reported no progress', async () => {
    const app = await startTestRecording();
    app.adapters.camera.recorders[0].getRecordedBytes = () => 0;
    await app.driveFor(7);

    await app.recorder.stopTrip();

    expect(await app.listSegments()).toMatchObject([
      { fileStatus: 'closed', durationMs: 7_000 },
    ]);
  });

  it('keeps a segment under 1 s that is not the final one', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(600);

    app.adapters.appLifecycle.isForeground.setValue(false);
    await app.adapters.clock.advanceTime(0);

    expect(await app.listSegments()).toMatchObject([{ durationMs: 600 }]);
  });

  it('stores the SHA-256 of each closed segment', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(2_000);
    await app.recorder.stopTrip();

    await app.waitForMaintenance();

    const [{ sha256, localUri }] = await app.listSegments();
    expect(sha256).toBe(
      await app.adapters.fileSystem.calculateSha256(localUri!),
    );
  });

  it('rotates and stops while hashing hangs', async () => {
    const app = await startTestRecording();
    jest
      .spyOn(app.adapters.fileSystem, 'calculateSha256')
      .mockReturnValue(new Promise(() => {}));
    await app.adapters.clock.advanceTime(130_000);

    await app.recorder.stopTrip();

    expect(await app.listSegments()).toHaveLength(3);
  });

  it('applies the storage limit when a segment closes, and not before', async () => {
    const app = await createTestRecording();
    app.preferences.updatePreferences({ storageLimitMb: 500 });
    const { id: tripId } = await insertTrip(app.database);
    for (let index = 0; index < 20; index++) {
      await insertSegment(app, { tripId, index, startedAt: index * 60_000 });
    }
    const listDeletedIndexes = async () =>
      (await app.listSegments())
        .filter(({ state }) => state === 'deleted')
        .map(({ index }) => index);
    await app.startTrip();
    await app.adapters.clock.advanceTime(59_000);
    expect(await listDeletedIndexes()).toEqual([]);

    await app.adapters.clock.advanceTime(1_000);

    expect(await listDeletedIndexes()).toEqual([0, 1, 2, 3, 4]);
  });
});
