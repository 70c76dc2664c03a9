import fc from 'fast-check';

import { replayTrip } from '../../../../dev/replay/replay-trip';
import { TEST_START_MS } from '../../../../test/factories/defaults';
import {
  generateTrack,
  offsetFix,
  overrideSpeeds,
  removeSpeeds,
  repeatSpeed,
} from '../../../../test/factories/track.factory';

/** 100 s at 20 m/s. */
const STEADY_TRACK = generateTrack(repeatSpeed(72, 101));

/** Positions scatter by up to 12.5 m each way, and speeds by up to 5 km/h. */
function generateParkedTrack(seed) {
  const values = fc.sample(fc.noBias(fc.integer({ min: -1_000, max: 1_000 })), {
    seed,
    numRuns: 1_800,
  });
  return generateTrack(repeatSpeed(0, 600)).map((fix, index) => ({
    ...offsetFix(fix, values[index] / 80, values[600 + index] / 80),
    speedKmh: Math.abs(values[1_200 + index]) / 190,
  }));
}

describe('distance', () => {
  it('is the haversine sum on a clean track', () => {
    expect(replayTrip(STEADY_TRACK).distanceM).toBeCloseTo(2_000, 3);
  });

  it.each([
    ['missing', null],
    ['always 0', 0],
  ])(
    'and top speed come from the positions when speeds are %s',
    (_fault, speedKmh) => {
      const result = replayTrip(
        STEADY_TRACK.map(fix => ({ ...fix, speedKmh })),
      );

      expect(result).toMatchObject({
        distanceM: expect.closeTo(2_000),
        maxSpeedKmh: expect.closeTo(72),
        events: [],
      });
    },
  );

  it('keeps a 60 s tunnel, and raises no event for the speed at its exit', () => {
    const fixes = generateTrack([
      ...repeatSpeed(90, 50),
      ...repeatSpeed(40, 50),
    ]);

    const result = replayTrip(fixes.toSpliced(20, 60));

    expect(result).toMatchObject({
      distanceM: expect.closeTo(replayTrip(fixes).distanceM),
      events: [],
    });
  });

  describe.each([8, 60])(
    'through a %d s tunnel in which the position is frozen',
    durationS => {
      it.each([0, 90, null])(
        'is kept, and a speed of %s there raises no event',
        speedKmh => {
          const fixes = generateTrack([
            ...repeatSpeed(90, 21),
            80,
            70,
            60,
            ...repeatSpeed(50, durationS),
          ]);
          const frozenFixes = fixes
            .slice(20, 20 + durationS)
            .map(({ timestampMs }) => ({
              ...fixes[19],
              timestampMs,
              speedKmh,
            }));

          const result = replayTrip(
            fixes.toSpliced(20, durationS, ...frozenFixes),
          );

          expect(result).toMatchObject({
            distanceM: expect.closeTo(replayTrip(fixes).distanceM),
            maxSpeedKmh: 90,
            events: [],
          });
        },
      );
    },
  );

  it('leaves out a 2 km jump from a position that is frozen while parked', () => {
    const fixes = generateTrack(repeatSpeed(0, 200)).map((fix, index) =>
      offsetFix(fix, index < 100 ? 0 : 2_000),
    );

    expect(replayTrip(fixes).distanceM).toBe(0);
  });

  it('keeps a gap that starts and ends at a standstill', () => {
    const fixes = generateTrack([0, 0, ...repeatSpeed(36, 100), 0]).toSpliced(
      2,
      100,
    );

    expect(replayTrip(fixes).distanceM).toBeCloseTo(1_000);
  });

  it('keeps a 600 m crawl at walking pace, to within the last 50 m', () => {
    expect(
      replayTrip(generateTrack(repeatSpeed(3.6, 601))).distanceM,
    ).toBeGreaterThan(550);
  });

  it.each([1, 2, 3])(
    'grows by under 20 m in ten parked minutes (seed %d)',
    seed => {
      expect(replayTrip(generateParkedTrack(seed)).distanceM).toBeLessThan(20);
    },
  );

  it.each([1, 2, 3])(
    'grows by under 20 m in ten parked minutes without speeds (seed %d)',
    seed => {
      expect(
        replayTrip(removeSpeeds(generateParkedTrack(seed))).distanceM,
      ).toBeLessThan(20);
    },
  );

  it('ignores a drift of 60 m over ten parked minutes', () => {
    const fixes = generateTrack(repeatSpeed(0, 600)).map((fix, index) =>
      offsetFix(fix, index / 10),
    );

    expect(replayTrip(fixes).distanceM).toBe(0);
  });

  it('ignores one speed spike while parked', () => {
    const fixes = generateTrack(repeatSpeed(0, 300)).map((fix, index) =>
      offsetFix(fix, index / 10),
    );

    expect(replayTrip(overrideSpeeds(fixes, 250, [30])).distanceM).toBe(0);
  });

  it('ignores one 60 m excursion while parked', () => {
    const fixes = generateTrack(repeatSpeed(0, 30));

    expect(replayTrip(fixes.with(15, offsetFix(fixes[15], 60))).distanceM).toBe(
      0,
    );
  });
});

describe('the position filter', () => {
  it.each([
    ['first', 0, -1_000],
    ['second', 1, 500],
    ['in the middle', 51, 50_500],
    ['last', 101, 101_000],
  ])(
    'drops a fix 5,000 km away that comes %s',
    (_position, index, elapsedMs) => {
      const outlier = {
        ...offsetFix(STEADY_TRACK[0], -5_000_000),
        timestampMs: TEST_START_MS + elapsedMs,
        speedKmh: 200,
      };

      const { distanceM, maxSpeedKmh, points } = replayTrip(
        STEADY_TRACK.toSpliced(index, 0, outlier),
      );

      expect([distanceM, maxSpeedKmh, points.length]).toEqual([
        expect.closeTo(2_000),
        72,
        101,
      ]);
    },
  );

  it.each([
    ['an accuracy over 30 m', { accuracyM: 31 }],
    ['a repeated timestamp', { timestampMs: TEST_START_MS + 49_000 }],
    ['an earlier timestamp', { timestampMs: TEST_START_MS }],
    ['a timestamp a day ahead', { timestampMs: TEST_START_MS + 86_400_000 }],
    ['a latitude that is not a number', { lat: NaN }],
  ])('drops only the fix with %s', (_fault, overrides) => {
    const { points } = replayTrip(
      STEADY_TRACK.with(50, { ...STEADY_TRACK[50], ...overrides }),
    );

    expect(points.map(point => point.timestampMs)).toEqual(
      STEADY_TRACK.toSpliced(50, 1).map(fix => fix.timestampMs),
    );
  });

  it.each([30, null])('accepts an accuracy of %s', accuracyM => {
    expect(
      replayTrip(STEADY_TRACK.map(fix => ({ ...fix, accuracyM }))).points,
    ).toHaveLength(101);
  });

  it('recovers from several distant fixes at the start, without counting the jump', () => {
    const fixes = STEADY_TRACK.map((fix, index) =>
      offsetFix(fix, index < 3 ? -5_000_000 : 0),
    );

    expect(replayTrip(fixes).distanceM).toBeCloseTo(1_980);
  });
});

describe('totals', () => {
  it.each([[[190]], [[190, 190]]])(
    'leave the speed spike %j out of the top speed',
    spikeKmh => {
      expect(
        replayTrip(overrideSpeeds(STEADY_TRACK, 50, spikeKmh)).maxSpeedKmh,
      ).toBeCloseTo(72);
    },
  );

  it.each([0, 100])(
    'leave a speed spike at index %d of 101 fixes out of the top speed',
    index => {
      expect(
        replayTrip(overrideSpeeds(STEADY_TRACK, index, [190])).maxSpeedKmh,
      ).toBeCloseTo(72);
    },
  );

  it('take no top speed from a position that settles in the first seconds', () => {
    const fixes = generateTrack(repeatSpeed(0, 30)).map((fix, index) =>
      offsetFix(fix, 11 * Math.min(index, 3)),
    );

    expect(replayTrip(fixes).maxSpeedKmh).toBe(0);
  });

  it('give the time at which the vehicle stopped as its last movement', () => {
    const fixes = generateTrack([30, 20, 10, ...repeatSpeed(0, 60)]);

    expect(replayTrip(fixes).lastMovementMs).toBe(TEST_START_MS + 2_000);
  });

  it.each([
    [65, 65],
    [0, 72],
  ])(
    'show a newest speed of %d km/h after 72 as %d',
    (reportedKmh, expected) => {
      expect(
        replayTrip(overrideSpeeds(STEADY_TRACK, 100, [reportedKmh]))
          .currentSpeedKmh,
      ).toBe(expected);
    },
  );

  it('have no current speed while fixes are inaccurate', () => {
    expect(
      replayTrip(
        STEADY_TRACK.with(100, { ...STEADY_TRACK[100], accuracyM: 80 }),
      ).currentSpeedKmh,
    ).toBeNull();
  });

  it('are empty without fixes', () => {
    expect(replayTrip([])).toMatchObject({
      distanceM: 0,
      maxSpeedKmh: 0,
      firstPoint: null,
      lastMovementMs: null,
    });
  });
});
