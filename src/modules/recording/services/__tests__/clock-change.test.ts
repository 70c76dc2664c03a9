import { TEST_START_MS } from '../../../../../test/factories/defaults';
import { buildFix } from '../../../../../test/factories/fix.factory';
import { createFakeAdapters } from '../../../../../test/fakes/adapters.fake';
import { createTestRecording } from '../../../../../test/support/test-recording';
import { incidents, trackPoints } from '../../../../core/database/schema';

const HOUR_MS = 3_600_000;

/** The camera keeps the original clock, because a recorder measures monotonic time. */
async function driveAndSetClockBack() {
  const adapters = createFakeAdapters();
  let setbackMs = 0;
  const app = await createTestRecording({
    ...adapters,
    clock: {
      ...adapters.clock,
      getNowMs: () => adapters.clock.getNowMs() - setbackMs,
    },
  });
  await app.startTrip();
  await app.driveFor(70);
  setbackMs = HOUR_MS;
  // The time from the step to the next reading is lost, which on a phone is one batch of samples.
  app.adapters.motion.emitSamples([
    {
      timestampMs: app.adapters.clock.getNowMs(),
      acceleration: { x: 0, y: 9.81, z: 0 },
      rotationRate: null,
    },
  ]);
  return app;
}

describe('when the system clock is set back during a trip', () => {
  it('keeps the duration, the distance and the order of segments', async () => {
    const app = await driveAndSetClockBack();

    await app.driveFor(60);
    await app.recorder.stopTrip();

    expect(await app.getLatestTrip()).toMatchObject({
      durationS: 130,
      distanceM: expect.closeTo(129 * 15, 0),
    });
    expect(await app.listSegments()).toMatchObject([
      { index: 0, durationMs: 60_000 },
      { index: 1, durationMs: 60_000 },
      { index: 2, durationMs: 10_000, startedAt: TEST_START_MS + 120_000 },
    ]);
  });

  it('protects the footage before a later impact', async () => {
    const app = await driveAndSetClockBack();
    await app.driveFor(10);

    await app.emitCollision();
    await app.recorder.stopTrip();

    expect(await app.database.select().from(incidents)).toMatchObject([
      { timestampMs: TEST_START_MS + 79_900 },
    ]);
    expect(await app.listSegments()).toMatchObject([
      { protected: true },
      { protected: true },
    ]);
  });

  it('does not shift a fix that carries satellite time', async () => {
    const app = await driveAndSetClockBack();
    const timestampMs = TEST_START_MS + 71_000;
    await app.adapters.clock.advanceTime(1_000);

    app.adapters.location.emitFix(buildFix({ timestampMs }));
    await app.recorder.stopTrip();

    const fixes = await app.database.select().from(trackPoints);
    expect(fixes.at(-1)?.timestampMs).toBe(timestampMs);
  });
});
