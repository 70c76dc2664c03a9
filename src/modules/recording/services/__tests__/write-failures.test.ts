import { createTestAccount } from '../../../../../test/support/test-account';
import {
  startTestRecording,
  type TestRecording,
} from '../../../../../test/support/test-recording';
import { savedLocations, trackPoints } from '../../../../core/database/schema';
import { createWriteQueue } from '../write-queue.service';

function failWrites({ sqlDriver }: TestRecording) {
  return jest
    .spyOn(sqlDriver, 'executeBatch')
    .mockRejectedValue(new Error('SQLITE_FULL'));
}

describe('while database writes fail', () => {
  it('keeps every fix, and stores them in order once writes succeed', async () => {
    const app = await startTestRecording();
    const failure = failWrites(app);
    await app.driveFor(10);

    failure.mockRestore();
    await app.driveFor(1);

    const fixes = await app.database
      .select()
      .from(trackPoints)
      .orderBy(trackPoints.id);
    expect(
      fixes.map(fix => (fix.timestampMs - fixes[0].timestampMs) / 1_000),
    ).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('tells the driver until they succeed, and reports the error once', async () => {
    const app = await startTestRecording();
    const failure = failWrites(app);
    await app.driveFor(5);
    expect(app.getStatus().isWriteFailing).toBe(true);

    failure.mockRestore();
    await app.driveFor(1);

    expect(app.getStatus().isWriteFailing).toBe(false);
    expect(app.adapters.crashReporter.errors).toHaveLength(1);
  });

  it('keeps rotating segments', async () => {
    const app = await startTestRecording();
    await app.driveFor(58);
    const failure = failWrites(app);
    await app.adapters.clock.advanceTime(72_000);
    failure.mockRestore();

    await app.recorder.stopTrip();

    expect(await app.listSegments()).toMatchObject([
      { durationMs: 60_000 },
      { durationMs: 60_000 },
      { durationMs: 10_000 },
    ]);
  });

  it('restores from its file a segment whose row was never stored', async () => {
    const app = await startTestRecording();
    failWrites(app);
    await app.adapters.clock.advanceTime(130_000);

    const relaunched = await app.relaunchApp();

    expect(await relaunched.listSegments()).toMatchObject([
      { index: 0, durationMs: 60_000 },
      { index: 1, durationMs: 60_000 },
      { index: 2, durationMs: 10_000, fileStatus: 'damaged' },
    ]);
  });

  it('leaves a stopped trip unsaved, and saves it with its original end on a retry', async () => {
    const app = await startTestRecording();
    const failure = failWrites(app);
    await app.driveFor(10);
    await app.recorder.stopTrip();
    expect(app.recorder.state.getValue().phase).toBe('unsaved');

    failure.mockRestore();
    await app.adapters.clock.advanceTime(300_000);
    await app.recorder.stopTrip();

    expect(await app.getLatestTrip()).toMatchObject({
      state: 'complete',
      durationS: 10,
    });
    expect(await app.countFixes()).toBe(10);
  });

  it('saves a trip whose writes recover just before Stop', async () => {
    const app = await startTestRecording();
    const failure = failWrites(app);
    await app.driveFor(3);

    const stop = app.recorder.stopTrip();
    failure.mockRestore();
    await stop;

    expect(app.recorder.state.getValue().phase).toBe('idle');
  });
});

describe('a write that violates a constraint', () => {
  it('is reported and does not block the writes around it', async () => {
    const { database } = await createTestAccount();
    const onError = jest.fn();
    const queue = createWriteQueue(database, onError);

    for (const id of ['a', 'b', 'a', 'c']) {
      queue.enqueue(
        database
          .insert(savedLocations)
          .values({ id, name: id, lat: 0, lng: 0 }),
      );
    }

    expect(await queue.flush()).toBe(true);
    expect(await database.$count(savedLocations)).toBe(3);
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
