import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';

const PENDING_FOREVER = new Promise<never>(() => {});

describe('a native call that never settles', () => {
  it.each([
    ['location', 'startTracking'],
    ['location', 'stopTracking'],
    ['fileSystem', 'getFileSize'],
    ['fileSystem', 'deletePath'],
  ] as const)('does not block Stop: %s.%s', async (adapterName, methodName) => {
    const app = await createTestRecording();
    Object.assign(app.adapters[adapterName], {
      [methodName]: () => PENDING_FOREVER,
    });
    await app.startTrip();
    await app.driveFor(5);

    app.recorder.stopTrip();
    await app.adapters.clock.advanceTime(20_000);

    expect(app.recorder.state.getValue().phase).toBe('idle');
    expect(await app.listSegments()).toMatchObject([
      { fileStatus: 'closed', durationMs: 5_000 },
    ]);
  });

  it('does not block Record: device.getDiskSpace', async () => {
    const app = await createTestRecording();
    app.adapters.device.getDiskSpace = () => PENDING_FOREVER;

    app.startTrip();
    await app.adapters.clock.advanceTime(3_000);

    expect(app.getStatus().video).toBe('writing');
  });

  it('does not block rotation: sqlDriver.executeBatch', async () => {
    const app = await startTestRecording();
    app.sqlDriver.executeBatch = () => PENDING_FOREVER;

    await app.adapters.clock.advanceTime(125_000);

    expect(app.getStatus().video).toBe('writing');
  });

  it('does not block a camera restart: sqlDriver.executeBatch', async () => {
    const app = await startTestRecording();
    await app.driveFor(2);
    app.sqlDriver.executeBatch = () => PENDING_FOREVER;

    app.adapters.camera.interruptSession();
    await app.driveFor(4);

    expect(app.getStatus().video).toBe('writing');
  });

  it('is retried: location.startTracking', async () => {
    const app = await createTestRecording();
    jest
      .spyOn(app.adapters.location, 'startTracking')
      .mockReturnValueOnce(PENDING_FOREVER);

    await app.startTrip();
    await app.adapters.clock.advanceTime(16_000);

    expect(app.adapters.location.isTracking()).toBe(true);
  });

  it('does not block eviction: fileSystem.calculateSha256', async () => {
    const app = await createTestRecording();
    app.preferences.updatePreferences({
      storageLimitMb: 500,
      quality: '1080p',
    });
    app.adapters.fileSystem.calculateSha256 = () => PENDING_FOREVER;

    await app.startTrip();
    await app.adapters.clock.advanceTime(9 * 60_000);

    expect((await app.listSegments())[0].state).toBe('deleted');
  });
});

describe('a recorder that finishes its file after Stop has timed out', () => {
  it("replaces the damaged segment's size and SHA-256", async () => {
    const app = await startTestRecording();
    const { camera, clock, fileSystem } = app.adapters;
    camera.faults.callbackDelayMs = 9_000;
    await app.driveFor(10);
    app.recorder.stopTrip();
    await clock.advanceTime(8_000);
    const [{ localUri }] = await app.listSegments();

    await fileSystem.seedFile(localUri!, 5_001_000);
    await clock.advanceTime(1_000);
    await app.waitForMaintenance();

    expect(await app.listSegments()).toMatchObject([
      {
        fileStatus: 'closed',
        sizeBytes: 5_001_000,
        sha256: await fileSystem.calculateSha256(localUri!),
      },
    ]);
  });
});
