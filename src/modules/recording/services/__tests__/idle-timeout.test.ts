import { TEST_START_MS } from '../../../../../test/factories/defaults';
import { startTestRecording } from '../../../../../test/support/test-recording';
import { trackOverviews } from '../../../../core/database/schema';
import { createIdleTimer } from '../idle-timer.service';

async function parkUntilVideoPauses() {
  const app = await startTestRecording();
  await app.driveFor(100, 10);
  await app.driveFor(15 * 60 + 5, 0);
  return app;
}

describe('the idle timeout', () => {
  it('pauses video with a notification after 15 stationary minutes, until the vehicle moves', async () => {
    const app = await parkUntilVideoPauses();
    expect(app.adapters.camera.isRunning()).toBe(false);
    expect(app.listNotificationTitles()).toEqual([
      "Video is paused while you're parked",
    ]);

    await app.driveFor(4, 10);

    expect(app.getStatus().video).toBe('writing');
    expect(app.listNotificationTitles()).toEqual([]);
  });

  it('resumes video when the parked vehicle is hit', async () => {
    const app = await parkUntilVideoPauses();

    await app.emitCollision();
    await app.driveFor(1, 0);

    expect(app.getStatus().video).toBe('writing');
  });

  it('ends the trip at its last movement after 60 minutes, with timers suspended too', async () => {
    const app = await parkUntilVideoPauses();
    app.adapters.appLifecycle.isForeground.setValue(false);

    await app.driveFor(45 * 60, 0);

    expect(await app.getLatestTrip()).toMatchObject({
      state: 'complete',
      durationS: 100,
      endedAt: TEST_START_MS + 100_000,
    });
    expect(app.listNotificationTitles()).toEqual(['Trip saved']);
    const { startedAt, durationMs } = (await app.listSegments()).at(-1)!;
    const [{ overview }] = await app.database.select().from(trackOverviews);
    expect(overview.route.at(-1)?.timestampMs).toBe(startedAt + durationMs);
  });
});

describe('createIdleTimer', () => {
  /** Ticks once a second through each `[durationS, hasGpsSignal]`, and returns the last state. */
  function runTimer(...periods: [number, boolean][]) {
    const timer = createIdleTimer();
    return periods
      .flatMap(([durationS, hasGpsSignal]) =>
        Array<boolean>(durationS).fill(hasGpsSignal),
      )
      .map((hasGpsSignal, index) =>
        timer.advanceTimer({
          nowMs: index * 1_000,
          hasGpsSignal,
          lastMovementMs: null,
        }),
      )
      .at(-1);
  }

  it.each([
    [900, 'active'],
    [901, 'video_timeout'],
    [3_600, 'video_timeout'],
    [3_601, 'trip_timeout'],
  ])('after %d stationary ticks is %s', (tickCount, expectedState) => {
    expect(runTimer([tickCount, true])).toBe(expectedState);
  });

  it('does not count the time without GPS', () => {
    expect(runTimer([600, true], [7_200, false], [200, true])).toBe('active');
  });

  it('is active while GPS is lost, however long the vehicle was stationary', () => {
    expect(runTimer([1_000, true], [1, false])).toBe('active');
  });

  it('does not count an interval in which no fix woke the app', () => {
    const timer = createIdleTimer();
    const input = { hasGpsSignal: true, lastMovementMs: null };
    timer.advanceTimer({ ...input, nowMs: 0 });

    expect(timer.advanceTimer({ ...input, nowMs: 7_200_000 })).toBe('active');
  });
});
