import { clamp, round } from 'es-toolkit/math';
import fc from 'fast-check';

import { replayTrip } from '../../../../dev/replay/replay-trip';
import { TEST_START_MS } from '../../../../test/factories/defaults';
import {
  generateTrack,
  offsetFix,
} from '../../../../test/factories/track.factory';

const PARAMETERS = { seed: 1, numRuns: 300 };

function createSpeedsArbitrary(maxStepKmh) {
  return fc
    .tuple(
      fc.integer({ min: 0, max: 130 }),
      fc.array(fc.integer({ min: -maxStepKmh, max: maxStepKmh }), {
        minLength: 6,
        maxLength: 40,
        size: 'max',
      }),
    )
    .map(([initialKmh, stepsKmh]) =>
      stepsKmh.reduce(
        (speeds, stepKmh) => [
          ...speeds,
          clamp(speeds.at(-1) + stepKmh, 0, 135),
        ],
        [initialKmh],
      ),
    );
}

/** The rule read literally: a step over 12 km/h, merged with same-type steps within 3 s. */
function applyLiteralRule(speedsKmh) {
  const lastStepIndexes = { harsh_brake: -Infinity, harsh_accel: -Infinity };
  return speedsKmh.flatMap((speedKmh, index) => {
    const stepKmh = index === 0 ? 0 : speedKmh - speedsKmh[index - 1];
    if (Math.abs(stepKmh) <= 12) {
      return [];
    }
    const type = stepKmh < 0 ? 'harsh_brake' : 'harsh_accel';
    const isMerged = index - lastStepIndexes[type] <= 3;
    lastStepIndexes[type] = index;
    return isMerged ? [] : { type, timestampMs: TEST_START_MS + index * 1_000 };
  });
}

it('matches the literal rule on any clean track', () => {
  fc.assert(
    fc.property(
      createSpeedsArbitrary(35),
      fc.constantFrom(0, 0.5, 1),
      (speedsKmh, endSpeedWeight) => {
        const { events } = replayTrip(
          generateTrack(speedsKmh, { endSpeedWeight }),
        );

        expect(events).toMatchObject(applyLiteralRule(speedsKmh));
      },
    ),
    PARAMETERS,
  );
});

it.each([5, 6, 7])(
  'matches the literal rule with coordinates rounded to %d decimals',
  decimalCount => {
    fc.assert(
      fc.property(
        createSpeedsArbitrary(35),
        fc.constantFrom(0, 0.5, 1),
        (speedsKmh, endSpeedWeight) => {
          const fixes = generateTrack(speedsKmh, { endSpeedWeight }).map(
            fix => ({
              ...fix,
              lat: round(fix.lat, decimalCount),
              lng: round(fix.lng, decimalCount),
            }),
          );

          expect(replayTrip(fixes).events).toMatchObject(
            applyLiteralRule(speedsKmh),
          );
        },
      ),
      PARAMETERS,
    );
  },
);

it('rejects no good fix because of one displaced fix', () => {
  const offsetM = fc.oneof(
    fc.integer({ min: -200, max: 200 }),
    fc.integer({ min: -3_000_000, max: 3_000_000 }),
  );

  fc.assert(
    fc.property(
      createSpeedsArbitrary(8),
      fc.nat(),
      offsetM,
      offsetM,
      (speedsKmh, indexSeed, northM, eastM) => {
        const fixes = generateTrack(speedsKmh);
        // Two good fixes on each side settle which one is wrong.
        const index = 2 + (indexSeed % (fixes.length - 4));

        const { points } = replayTrip(
          fixes.with(index, offsetFix(fixes[index], northM, eastM)),
        );

        expect(points.map(point => point.timestampMs)).toEqual(
          expect.arrayContaining(
            fixes.toSpliced(index, 1).map(fix => fix.timestampMs),
          ),
        );
      },
    ),
    PARAMETERS,
  );
});

it('keeps its totals possible and its points in order, whatever the input', () => {
  const fix = fc.record({
    timestampMs: fc.oneof(
      fc.integer({ min: 0, max: 60_000 }),
      fc.constant(NaN),
    ),
    lat: fc.oneof(fc.double({ min: 0, max: 0.002 }), fc.double()),
    lng: fc.double({ min: 0, max: 0.002 }),
    speedKmh: fc.option(fc.double()),
    accuracyM: fc.option(fc.double({ max: 40 })),
  });

  fc.assert(
    fc.property(fc.array(fix, { maxLength: 40, size: 'max' }), fixes => {
      const { distanceM, maxSpeedKmh, points } = replayTrip(fixes);
      const timestampsMs = points.map(point => point.timestampMs);

      expect(distanceM).toBeLessThanOrEqual((250 / 3.6) * 60);
      expect(maxSpeedKmh).toBeLessThanOrEqual(250);
      expect(timestampsMs).toEqual(
        [...new Set(timestampsMs)].sort((a, b) => a - b),
      );
    }),
    PARAMETERS,
  );
});
