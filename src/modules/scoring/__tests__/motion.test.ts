import { clamp, inRange, sumBy } from 'es-toolkit/math';

import { addSteadyFixes, replayTrip } from '../../../../dev/replay/replay-trip';
import { TEST_START_MS } from '../../../../test/factories/defaults';
import { generateMotionSamples } from '../../../../test/factories/motion.factory';

function replayMotion(script, speedKmh = 50) {
  return replayTrip(
    addSteadyFixes(
      generateMotionSamples({ durationS: 30, ...script }),
      speedKmh,
    ),
  );
}

/** Raises the phone by 70° within 1 s of each start, and lowers it `holdS` later. */
function createLifts(startsS, holdS = 3) {
  return elapsedS =>
    sumBy(
      startsS,
      startS =>
        70 *
        (clamp(elapsedS - startS, 0, 1) -
          clamp(elapsedS - startS - holdS, 0, 1)),
    );
}

function createPulse(accelerationG, durationS) {
  return elapsedS =>
    inRange(elapsedS, 10, 10 + durationS) ? accelerationG : {};
}

describe('phone_motion', () => {
  it.each([
    [50, true],
    [50, false],
    [5, false],
  ])(
    'is raised by lifting the phone, at %d Hz with hasGyroscope %s',
    (rateHz, hasGyroscope) => {
      const { events } = replayMotion({
        rateHz,
        hasGyroscope,
        getTiltDeg: createLifts([10]),
      });

      expect(events).toMatchObject([
        { type: 'phone_motion', startSpeedKmh: 50 },
      ]);
    },
  );

  it('is raised by turning the phone about the vertical', () => {
    const { events } = replayMotion({
      getYawRateRadPerS: elapsedS => (inRange(elapsedS, 10, 10.6) ? 3 : 0),
    });

    expect(events).toHaveLength(1);
  });

  it.each([
    [15, 0],
    [16, 1],
  ])('at %d km/h is counted %d times', (speedKmh, expectedCount) => {
    expect(
      replayMotion({ getTiltDeg: createLifts([10]) }, speedKmh).events,
    ).toHaveLength(expectedCount);
  });

  it('is not raised while the speed is unknown', () => {
    expect(
      replayTrip(
        generateMotionSamples({ durationS: 30, getTiltDeg: createLifts([10]) }),
      ).events,
    ).toEqual([]);
  });

  it.each([
    [[10, 35], 1],
    [[10, 50], 2],
  ])('counts lifts at %j s as %d', (startsS, expectedCount) => {
    expect(
      replayMotion({ durationS: 60, getTiltDeg: createLifts(startsS) }).events,
    ).toHaveLength(expectedCount);
  });

  it('counts a two-minute call once', () => {
    expect(
      replayMotion({
        durationS: 150,
        rateHz: 10,
        getTiltDeg: createLifts([10], 120),
      }).events,
    ).toHaveLength(1);
  });

  it('adopts a new resting orientation, and counts a later lift from it', () => {
    expect(
      replayMotion({
        durationS: 320,
        rateHz: 10,
        getTiltDeg: createLifts([10], 290),
      }).events,
    ).toHaveLength(2);
  });
});

describe('a mounted phone', () => {
  it.each([
    ['a tap', { getAccelerationG: createPulse({ y: 5 }, 0.02) }],
    ['a pothole', { getAccelerationG: createPulse({ x: 1, z: 2.2 }, 0.1) }],
    ['an emergency stop', { getAccelerationG: createPulse({ y: 1 }, 3) }],
    [
      'a tight corner',
      {
        getAccelerationG: createPulse({ x: 0.7 }, 8),
        getYawRateRadPerS: () => 0.8,
      },
    ],
    [
      'a steep hill',
      { getTiltDeg: elapsedS => 15 * clamp(elapsedS - 10, 0, 1) },
    ],
  ])('raises nothing for %s', (_cause, script) => {
    expect(replayMotion(script)).toMatchObject({ events: [], impacts: [] });
  });
});

describe('impacts', () => {
  it.each([10, 25, 50, 100])(
    'include 6 g for 100 ms, sampled at %d Hz',
    rateHz => {
      const { impacts } = replayMotion({
        rateHz,
        getAccelerationG: createPulse({ y: 6 }, 0.1),
      });

      expect(impacts).toEqual([
        { timestampMs: TEST_START_MS + 10_000, peakG: expect.closeTo(6) },
      ]);
    },
  );

  it('include a pulse that the sensor clips at 4 g', () => {
    expect(
      replayMotion({ getAccelerationG: createPulse({ x: 4 }, 0.1) }).impacts,
    ).toHaveLength(1);
  });

  it('include being hit while stationary', () => {
    expect(
      replayMotion({ getAccelerationG: createPulse({ y: 6 }, 0.1) }, 0).impacts,
    ).toHaveLength(1);
  });

  it('cost no points when they throw the phone from its mount', () => {
    const result = replayMotion({
      getAccelerationG: createPulse({ y: 6 }, 0.1),
      getTiltDeg: createLifts([10], 60),
    });

    expect(result.events).toEqual([]);
  });

  it('are still detected after a sample that is not a number', () => {
    const samples = generateMotionSamples({
      durationS: 15,
      getAccelerationG: createPulse({ y: 6 }, 0.1),
    });
    samples[5].acceleration.x = NaN;

    expect(replayTrip(samples).impacts).toHaveLength(1);
  });
});
