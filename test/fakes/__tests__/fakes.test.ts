import { trips } from '../../../src/core/database/schema';
import { insertSegment } from '../../factories/segment.factory';
import { insertTrip } from '../../factories/trip.factory';
import { createTestAccount } from '../../support/test-account';
import { createFakeAdapters, createRelaunchedAdapters } from '../adapters.fake';

async function startRecorder() {
  const adapters = createFakeAdapters();
  const onUnavailable = jest.fn();
  const onFinished = jest.fn();
  const session = await adapters.camera.openSession({
    quality: '720p',
    bitsPerSecond: 4_000_000,
    isAudioEnabled: false,
    onUnavailable,
  });
  const recorder = await session.createRecorder('first.mp4', 60);
  await recorder.startRecording(onFinished);
  return { ...adapters, session, recorder, onUnavailable, onFinished };
}

describe('fake camera', () => {
  it('closes the file at maxDurationS with the size of its bitrate', async () => {
    const { clock, fileSystem, onFinished } = await startRecorder();

    await clock.advanceTime(90_000);

    expect(onFinished).toHaveBeenCalledTimes(1);
    expect(await fileSystem.getFileSize('first.mp4')).toBe(30_000_000);
  });

  it('rejects a second use of a recorder', async () => {
    const { clock, recorder } = await startRecorder();
    await clock.advanceTime(60_000);

    await expect(recorder.startRecording(jest.fn())).rejects.toThrow(
      'single-use',
    );
  });

  it('rejects overlapping recorders', async () => {
    const { session } = await startRecorder();
    const second = await session.createRecorder('second.mp4', 60);

    await expect(second.startRecording(jest.fn())).rejects.toThrow(
      'has not finished',
    );
  });

  it('rejects a path in a missing directory', async () => {
    const { session } = await startRecorder();

    await expect(session.createRecorder('missing/a.mp4', 60)).rejects.toThrow(
      'ENOENT',
    );
  });

  it('becomes unavailable in the background', async () => {
    const { appLifecycle, clock, onUnavailable, onFinished } =
      await startRecorder();

    appLifecycle.isForeground.setValue(false);
    await clock.advanceTime(0);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(onFinished).toHaveBeenCalledWith(undefined);
  });
});

describe('fake clock', () => {
  it('suspends intervals in the background', async () => {
    const { appLifecycle, clock } = createFakeAdapters();
    const onTick = jest.fn();
    clock.startInterval(onTick, 1000);
    await clock.advanceTime(3000);

    appLifecycle.isForeground.setValue(false);
    await clock.advanceTime(3000);

    expect(onTick).toHaveBeenCalledTimes(3);
  });
});

describe('fake storage', () => {
  it('rolls back a batch with a failing statement', async () => {
    const { database, sqlDriver } = await createTestAccount();
    await insertTrip(database);

    const batch = sqlDriver.executeBatch([
      { sql: 'delete from trips', params: [] },
      { sql: 'delete from missing_table', params: [] },
    ]);

    await expect(batch).rejects.toThrow('missing_table');
    expect(await database.$count(trips)).toBe(1);
  });

  it('keeps rows and files across a relaunch', async () => {
    const account = await createTestAccount();
    const trip = await insertTrip(account.database);
    const segment = await insertSegment(account, { tripId: trip.id });

    const { adapters, database } = await createTestAccount({
      adapters: createRelaunchedAdapters(account.adapters),
    });

    expect(await database.select().from(trips)).toEqual([trip]);
    expect(adapters.fileSystem.listFiles()).toEqual([segment.localUri]);
  });
});
