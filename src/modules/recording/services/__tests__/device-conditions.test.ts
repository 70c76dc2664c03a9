import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';

describe('the camera permission', () => {
  it('gives a GPS-only trip when it is denied', async () => {
    const app = await createTestRecording();
    app.adapters.permissions.setStatus('camera', 'blocked');
    await app.startTrip();
    await app.driveFor(60);
    expect(app.getStatus().video).toBe('camera_denied');

    await app.recorder.stopTrip();

    expect(await app.getLatestTrip()).toMatchObject({
      score: 100,
      missingVideoReason: 'camera_denied',
    });
    expect(await app.listSegments()).toEqual([]);
  });

  it('stops video when it is revoked, and restarts it when it is granted again', async () => {
    const app = await startTestRecording();
    app.adapters.permissions.setStatus('camera', 'blocked');
    await app.driveFor(6);
    expect(app.getStatus()).toMatchObject({
      video: 'camera_denied',
      gps: 'tracking',
    });

    app.adapters.permissions.setStatus('camera', 'granted');
    await app.driveFor(6);

    expect(app.getStatus().video).toBe('writing');
  });
});

describe('the microphone permission', () => {
  it('records silent video when it is denied and audio is on', async () => {
    const app = await createTestRecording();
    app.preferences.updatePreferences({ isAudioEnabled: true });
    app.adapters.permissions.setStatus('microphone', 'blocked');

    await app.startTrip();
    await app.driveFor(1);

    expect(app.getStatus()).toMatchObject({
      video: 'writing',
      audio: 'unavailable',
    });
  });
});

describe('location', () => {
  it('continues video and notifies the driver when the permission is revoked', async () => {
    const app = await startTestRecording();

    app.adapters.permissions.setStatus('location', 'blocked');
    await app.driveFor(6);

    expect(app.getStatus()).toMatchObject({ video: 'writing', gps: 'denied' });
    expect(app.listNotificationTitles()).toEqual([
      "Your route isn't being recorded",
    ]);
  });

  it('restarts tracking when the permission is granted again', async () => {
    const app = await startTestRecording();
    app.adapters.permissions.setStatus('location', 'blocked');
    await app.adapters.location.stopTracking();
    await app.driveFor(6);

    app.adapters.permissions.setStatus('location', 'granted');
    await app.driveFor(8);

    expect(app.getStatus().gps).toBe('tracking');
  });

  it('retries tracking that fails to start', async () => {
    const app = await createTestRecording();
    jest
      .spyOn(app.adapters.location, 'startTracking')
      .mockRejectedValueOnce(new Error('Location services are off'));
    await app.startTrip();

    await app.driveFor(8);

    expect(app.getStatus().gps).toBe('tracking');
  });

  it('restarts tracking whose listener was dropped in the background', async () => {
    const app = await startTestRecording();
    await app.driveFor(3);
    app.adapters.appLifecycle.isForeground.setValue(false);
    await app.adapters.location.stopTracking();
    await app.driveFor(1);

    app.adapters.appLifecycle.isForeground.setValue(true);
    await app.driveFor(10);

    expect(app.getStatus().gps).toBe('tracking');
  });

  it('reports GPS as lost when no first fix arrives within 30 s', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(30_000);
    expect(app.getStatus().gps).toBe('searching');

    await app.adapters.clock.advanceTime(1_000);

    expect(app.getStatus().gps).toBe('lost');
  });

  it('shows no speed and continues video while GPS is lost', async () => {
    const app = await startTestRecording();
    await app.driveFor(5);

    await app.adapters.clock.advanceTime(6_000);

    expect(app.getStatus()).toMatchObject({ video: 'writing', gps: 'lost' });
    expect(app.getActiveTrip().readouts.getValue().speedKmh).toBeNull();
  });
});

describe('free disk space', () => {
  const buildDiskSpace = (freeBytes: number) => ({
    freeBytes,
    totalBytes: 128e9,
  });

  it.each([
    [300e6, 'writing'],
    [300e6 - 1, 'low_disk'],
  ])(
    'of %d bytes gives the video status %s',
    async (freeBytes, expectedStatus) => {
      const app = await createTestRecording();
      app.adapters.device.diskSpace = buildDiskSpace(freeBytes);

      await app.startTrip();
      await app.driveFor(1);

      expect(app.getStatus().video).toBe(expectedStatus);
    },
  );

  it('stops video below 300 MB, continues GPS and deletes nothing', async () => {
    const app = await startTestRecording();
    await app.adapters.clock.advanceTime(7 * 60_000);

    app.adapters.device.diskSpace = buildDiskSpace(200e6);
    await app.driveFor(10);

    expect(app.adapters.camera.isRunning()).toBe(false);
    expect(app.listNotificationTitles()).toEqual(['Video has stopped']);
    expect(await app.countFixes()).toBe(10);
    expect(app.adapters.fileSystem.listFiles()).toHaveLength(8);
    expect((await app.getLatestTrip()).missingVideoReason).toBe('low_disk');
  });

  it('resumes video when space is freed', async () => {
    const app = await startTestRecording();
    app.adapters.device.diskSpace = buildDiskSpace(200e6);
    await app.driveFor(6);

    app.adapters.device.diskSpace = buildDiskSpace(2e9);
    await app.driveFor(6);

    expect(app.getStatus().video).toBe('writing');
  });

  it('does not treat an error as 0 bytes free', async () => {
    const app = await createTestRecording();
    app.adapters.device.diskSpace = null;

    await app.startTrip();
    await app.driveFor(10);

    expect(app.getStatus().video).toBe('writing');
  });
});
