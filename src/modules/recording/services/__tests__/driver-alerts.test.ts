import {
  startTestRecording,
  type TestRecording,
} from '../../../../../test/support/test-recording';

async function brakeHard(app: TestRecording) {
  await app.driveFor(10, 80);
  await app.driveFor(4, 60);
}

describe('alerts while driving', () => {
  it('shows an event with a sound, and clears it without a tap', async () => {
    const app = await startTestRecording();
    const { alert } = app.getActiveTrip();

    await brakeHard(app);
    expect(alert.getValue()).toEqual({ kind: 'event', type: 'harsh_brake' });
    await app.driveFor(4, 60);

    expect(alert.getValue()).toBeNull();
    expect(app.adapters.alertSound.playCount).toBe(1);
  });

  it('plays no sound when the preference is off', async () => {
    const app = await startTestRecording();
    app.preferences.updatePreferences({ isAlertSoundEnabled: false });

    await brakeHard(app);

    expect(app.getActiveTrip().alert.getValue()).not.toBeNull();
    expect(app.adapters.alertSound.playCount).toBe(0);
  });

  it('alerts once for a speeding episode that keeps growing', async () => {
    const app = await startTestRecording();

    await app.driveFor(40, 150);

    expect(app.adapters.alertSound.playCount).toBe(1);
  });

  it('does not alert for an event that surfaces after a tunnel', async () => {
    const app = await startTestRecording();
    await app.driveFor(10, 80);
    await app.driveFor(1, 60);
    await app.adapters.clock.advanceTime(60_000);

    await app.driveFor(5, 60);

    expect(app.adapters.alertSound.playCount).toBe(0);
  });

  it("keeps an impact's alert on screen when its braking is detected", async () => {
    const app = await startTestRecording();
    await app.driveFor(10, 80);
    await app.driveFor(1, 60);

    await app.emitCollision();
    await app.driveFor(3, 60);

    expect(app.getActiveTrip().alert.getValue()).toEqual({
      kind: 'incident',
      source: 'impact',
      hasVideo: true,
    });
  });
});
