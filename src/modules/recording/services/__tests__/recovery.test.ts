import { TEST_START_MS } from '../../../../../test/factories/defaults';
import { insertSegment } from '../../../../../test/factories/segment.factory';
import { insertTrip } from '../../../../../test/factories/trip.factory';
import { createRelaunchedAdapters } from '../../../../../test/fakes/adapters.fake';
import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';
import { videoSegments } from '../../../../core/database/schema';
import { getTripDirectory } from '../../../../core/files/directories';

async function killAfterDrive() {
  const app = await startTestRecording();
  await app.driveFor(40, 80);
  await app.driveFor(40, 60);
  return app.relaunchApp();
}

/** Returns the next launch, before `prepareRecording`. */
async function launchAfterKill() {
  const app = await startTestRecording();
  await app.driveFor(5);
  return createTestRecording(createRelaunchedAdapters(app.adapters));
}

async function recordShortTrip() {
  const app = await startTestRecording();
  await app.driveFor(4);
  await app.recorder.stopTrip();
  await app.waitForMaintenance();
  const [segment] = await app.listSegments();
  return { app, segment };
}

describe('recovery after a kill', () => {
  it('finalises the trip as interrupted from its saved fixes', async () => {
    const app = await killAfterDrive();

    expect(await app.getLatestTrip()).toMatchObject({
      state: 'interrupted',
      endedAt: TEST_START_MS + 80_000,
      durationS: 80,
      distanceM: expect.closeTo(1_536, 0),
      maxSpeedKmh: 80,
      score: 95,
    });
  });

  it('keeps the partial segment as damaged, with its hash, and drops the unused one', async () => {
    const app = await killAfterDrive();

    expect(await app.listSegments()).toMatchObject([
      { fileStatus: 'closed', durationMs: 60_000 },
      {
        fileStatus: 'damaged',
        durationMs: 20_000,
        sizeBytes: 10e6,
        sha256: expect.any(String),
      },
    ]);
    expect(app.adapters.fileSystem.listFiles()).toHaveLength(2);
  });

  it('extends a damaged segment to the last fix when its file is smaller than the bitrate implies', async () => {
    const app = await startTestRecording();
    await app.driveFor(20);
    const [{ localUri }] = await app.listSegments();
    await app.adapters.fileSystem.seedFile(localUri!, 1e6);

    const relaunched = await app.relaunchApp();

    expect(await relaunched.listSegments()).toMatchObject([
      { durationMs: 20_000 },
    ]);
  });

  it('tells the driver at each launch until the notice is acknowledged', async () => {
    const secondLaunch = await (await killAfterDrive()).relaunchApp();
    expect(await secondLaunch.recovery.findRecoveredTrip()).toEqual(
      await secondLaunch.getLatestTrip(),
    );

    secondLaunch.recovery.acknowledgeRecovery();
    const thirdLaunch = await secondLaunch.relaunchApp();

    expect(await thirdLaunch.recovery.findRecoveredTrip()).toBeNull();
  });

  it('opens the app when recovery cannot write, and recovers at the next launch', async () => {
    const failingLaunch = await launchAfterKill();
    jest
      .spyOn(failingLaunch.sqlDriver, 'executeBatch')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await failingLaunch.prepareRecording();
    expect(await failingLaunch.recovery.findRecoveredTrip()).toBeNull();
    const nextLaunch = await failingLaunch.relaunchApp();

    expect((await nextLaunch.getLatestTrip()).state).toBe('interrupted');
  });

  it('recovers without another launch once writes succeed, and leaves a new trip running', async () => {
    const app = await launchAfterKill();
    jest
      .spyOn(app.sqlDriver, 'executeBatch')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await app.prepareRecording();
    await app.adapters.clock.advanceTime(1_000);

    await app.startTrip();
    await app.driveFor(10);

    expect((await app.recovery.findRecoveredTrip())?.durationS).toBe(5);
    expect((await app.getLatestTrip()).state).toBe('recording');
  });

  it.each(['deletePath', 'listDirectory'] as const)(
    'finalises the trip although %s fails',
    async methodName => {
      const app = await launchAfterKill();
      jest
        .spyOn(app.adapters.fileSystem, methodName)
        .mockRejectedValue(new Error('EIO'));

      await app.prepareRecording();

      expect((await app.getLatestTrip()).state).toBe('interrupted');
    },
  );

  it('opens the app after 3 s when a file call never settles', async () => {
    const app = await launchAfterKill();
    app.adapters.fileSystem.listDirectory = () => new Promise(() => {});
    const onPrepared = jest.fn();

    app.prepareRecording().then(onPrepared);
    await app.adapters.clock.advanceTime(3_000);

    expect(onPrepared).toHaveBeenCalled();
  });
});

describe('reconciling files with rows', () => {
  it.each([
    ['local', 'deleted'],
    ['uploaded', 'uploaded'],
  ] as const)(
    'marks a %s segment without a file as %s',
    async (state, expectedState) => {
      const app = await createTestRecording();
      const { id: tripId } = await insertTrip(app.database);
      const { localUri } = await insertSegment(app, { tripId, state });
      await app.adapters.fileSystem.deletePath(localUri!);

      await app.prepareRecording();

      expect(await app.listSegments()).toMatchObject([
        { localUri: null, state: expectedState },
      ]);
    },
  );

  it('rebuilds the row of a file that has none', async () => {
    const { app, segment } = await recordShortTrip();
    await app.database.delete(videoSegments);

    const relaunched = await app.relaunchApp();

    expect(await relaunched.listSegments()).toEqual([
      { ...segment, fileStatus: 'damaged' },
    ]);
  });

  it('restores and protects a segment whose size could not be read at Stop', async () => {
    const app = await startTestRecording();
    app.adapters.camera.recorders[0].getRecordedBytes = () => 0;
    await app.driveFor(3);
    await app.emitCollision();
    jest
      .spyOn(app.adapters.fileSystem, 'getFileSize')
      .mockRejectedValueOnce(new Error('EIO'));
    await app.recorder.stopTrip();

    const nextLaunch = await app.relaunchApp();

    expect(await nextLaunch.listSegments()).toMatchObject([
      { durationMs: 3_000, protected: true },
    ]);
  });

  it('points a row at its file again', async () => {
    const { app, segment } = await recordShortTrip();
    await app.storage.videos.clearLocalFile(segment.id);

    const relaunched = await app.relaunchApp();

    expect(await relaunched.listSegments()).toEqual([segment]);
  });

  it('keeps footage whose trip is unknown', async () => {
    const { accountDirectory, adapters, prepareRecording } =
      await createTestRecording();
    const path = `${getTripDirectory(accountDirectory, 'unknown')}/video.mp4`;
    await adapters.fileSystem.seedFile(path, 1_000);

    await prepareRecording();

    expect(adapters.fileSystem.listFiles()).toEqual([path]);
    expect(adapters.crashReporter.errors).toEqual([]);
  });

  it('stops visiting a trip once its video is gone', async () => {
    const { app, segment } = await recordShortTrip();
    await app.storage.deleteTripVideo(segment.tripId, {
      keepsCloudCopy: true,
      keepsProtected: true,
    });
    await app.prepareRecording();
    const listDirectory = jest.spyOn(app.adapters.fileSystem, 'listDirectory');

    await app.prepareRecording();

    expect(listDirectory).toHaveBeenCalledTimes(1);
  });
});
