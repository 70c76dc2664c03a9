import {
  TEST_ORIGIN,
  TEST_START_MS,
} from '../../../../../test/factories/defaults';
import { buildFix } from '../../../../../test/factories/fix.factory';
import { insertVehicle } from '../../../../../test/factories/vehicle.factory';
import {
  createTestRecording,
  startTestRecording,
} from '../../../../../test/support/test-recording';
import { trips } from '../../../../core/database/schema';

describe('starting a trip', () => {
  it('starts GPS with its notification, motion and the camera, and keeps the screen awake', async () => {
    const { adapters } = await startTestRecording();

    expect(
      adapters.location.trackingOptions.getValue()?.notification.title,
    ).toBe('Recording your trip');
    expect(adapters.motion.isSampling()).toBe(true);
    expect(adapters.camera.getActiveRecorder()).not.toBeNull();
    expect(adapters.device.isKeptAwake).toBe(true);
  });

  it.each([
    ['720p', 4_000_000],
    ['1080p', 8_000_000],
  ] as const)(
    'records %s at %d bit/s, without audio by default',
    async (quality, bitsPerSecond) => {
      const app = await createTestRecording();
      app.preferences.updatePreferences({ quality });

      await app.startTrip();

      expect(app.adapters.camera.getSessionOptions()).toMatchObject({
        quality,
        bitsPerSecond,
        isAudioEnabled: false,
      });
    },
  );

  it('starts one trip for a double tap', async () => {
    const { recorder, database } = await createTestRecording();
    const vehicle = await insertVehicle(database);

    await Promise.all([
      recorder.startTrip(vehicle),
      recorder.startTrip(vehicle),
    ]);
    await recorder.startTrip(vehicle);

    expect(await database.$count(trips)).toBe(1);
  });

  it('stores nothing when location is denied', async () => {
    const app = await createTestRecording();
    app.adapters.permissions.setStatus('location', 'blocked');

    const result = await app.recorder.startTrip(
      await insertVehicle(app.database),
    );

    expect(result).toBe('location_denied');
    expect(await app.database.$count(trips)).toBe(0);
    expect(app.isSignOutLocked()).toBe(false);
  });

  it('prompts for the permissions that onboarding skipped', async () => {
    const app = await createTestRecording();
    app.adapters.permissions.setStatus('location', 'denied', 'granted');
    app.adapters.permissions.setStatus('camera', 'denied', 'granted');

    await app.startTrip();

    expect(app.adapters.permissions.requestedNames).toEqual([
      'location',
      'camera',
    ]);
    expect(app.adapters.camera.isRunning()).toBe(true);
  });

  it('returns to idle when the trip cannot be stored', async () => {
    const app = await createTestRecording();

    await expect(app.startTrip('missing-vehicle')).rejects.toThrow();

    expect(app.recorder.state.getValue().phase).toBe('idle');
    expect(app.isSignOutLocked()).toBe(false);
    expect(app.adapters.location.isTracking()).toBe(false);
  });
});

describe('during a trip', () => {
  it('stores each fix as it arrives', async () => {
    const app = await startTestRecording();

    await app.driveFor(3);

    expect(await app.countFixes()).toBe(3);
  });

  it.each([
    ['older than the trip', { timestampMs: TEST_START_MS - 1 }],
    ['without a finite position', { lat: NaN }],
  ])('drops a fix %s and stores the following ones', async (_name, values) => {
    const app = await startTestRecording();

    app.adapters.location.emitFix(buildFix(values));
    await app.driveFor(2);

    expect(await app.countFixes()).toBe(2);
  });

  it('publishes the speed, distance and elapsed time', async () => {
    const app = await startTestRecording();

    await app.driveFor(12, 72);

    expect(app.getActiveTrip().readouts.getValue()).toEqual({
      speedKmh: 72,
      distanceM: expect.closeTo(200, 0),
      elapsedS: 12,
    });
  });

  it('locks the focus only once the vehicle moves', async () => {
    const app = await startTestRecording();
    await app.driveFor(5, 10);
    expect(app.adapters.camera.isFocusLocked()).toBe(false);

    await app.driveFor(1, 20);

    expect(app.adapters.camera.isFocusLocked()).toBe(true);
  });

  it('feeds the speed and position to the broadcast', async () => {
    const app = await startTestRecording();
    const updateTelemetry = jest.spyOn(app.live.broadcast, 'updateTelemetry');

    await app.driveFor(3, 60);

    expect(updateTelemetry).toHaveBeenLastCalledWith({
      speedKmh: 60,
      lat: expect.closeTo(TEST_ORIGIN.lat, 2),
      lng: TEST_ORIGIN.lng,
    });
  });

  it('gives the broadcast a frame encoder only while the camera is open', async () => {
    const app = await createTestRecording();
    const setFrameEncoder = jest.spyOn(app.live.broadcast, 'setFrameEncoder');
    await app.startTrip();

    app.adapters.appLifecycle.isForeground.setValue(false);

    expect(setFrameEncoder.mock.calls).toEqual([
      [{ requestFrame: expect.any(Function) }],
      [null],
    ]);
  });
});
