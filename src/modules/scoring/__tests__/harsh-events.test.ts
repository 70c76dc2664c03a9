import { replayTrip } from '../../../../dev/replay/replay-trip';
import { TEST_START_MS } from '../../../../test/factories/defaults';
import {
  generateTrack,
  offsetFix,
  overrideSpeeds,
  removeSpeeds,
  repeatSpeed,
} from '../../../../test/factories/track.factory';
import { createTripScorer } from '..';

/** Holds the first and last of `speedsKmh` for 10 more fixes. */
function padSpeeds(speedsKmh) {
  return [
    ...repeatSpeed(speedsKmh[0], 10),
    ...speedsKmh,
    ...repeatSpeed(speedsKmh.at(-1), 10),
  ];
}

function detectTypes(fixes, options = {}) {
  return replayTrip(fixes, options).events.map(event => event.type);
}

describe.each([0, 0.5, 1])(
  'a clean track with endSpeedWeight %d',
  endSpeedWeight => {
    describe.each([
      [60, 47, ['harsh_brake']],
      [100, 80, ['harsh_brake']],
      [20, 0, ['harsh_brake']],
      [40, 60, ['harsh_accel']],
      [0, 20, ['harsh_accel']],
      [60, 48, []],
    ])('%d → %d km/h gives %j', (fromKmh, toKmh, expected) => {
      it.each([
        ['at the start', 1, 20],
        ['in the middle', 20, 20],
        ['at the end', 20, 1],
      ])('%s', (_position, countBefore, countAfter) => {
        const speedsKmh = [
          ...repeatSpeed(fromKmh, countBefore),
          ...repeatSpeed(toKmh, countAfter),
        ];

        expect(
          detectTypes(generateTrack(speedsKmh, { endSpeedWeight })),
        ).toEqual(expected);
      });

      it('when only the timestamps jitter', () => {
        const fixes = generateTrack(padSpeeds([fromKmh, toKmh]), {
          endSpeedWeight,
        }).map((fix, index) => ({
          ...fix,
          timestampMs: fix.timestampMs + (index % 2 === 0 ? -30 : 30),
        }));

        expect(detectTypes(fixes)).toEqual(expected);
      });
    });

    it('ignores 80, 0, 80 even when the positions follow it', () => {
      expect(
        detectTypes(generateTrack(padSpeeds([80, 0, 80]), { endSpeedWeight })),
      ).toEqual([]);
    });

    it('ignores a track of only 80, 0, 80', () => {
      expect(
        detectTypes(generateTrack([80, 0, 80], { endSpeedWeight })),
      ).toEqual([]);
    });

    it('counts a real dip as a brake and an acceleration', () => {
      expect(
        detectTypes(generateTrack(padSpeeds([60, 45, 60]), { endSpeedWeight })),
      ).toEqual(['harsh_brake', 'harsh_accel']);
    });
  },
);

describe('the harsh event rule', () => {
  it('reports one manoeuvre with its measured values', () => {
    const { events } = replayTrip(generateTrack(padSpeeds([70, 55, 38, 36])));

    expect(events).toMatchObject([
      {
        timestampMs: TEST_START_MS + 11_000,
        startSpeedKmh: 70,
        endSpeedKmh: 38,
        peakSpeedKmh: 70,
        durationMs: 2_000,
        severity: 2,
      },
    ]);
  });

  it.each([
    [3, 1],
    [4, 2],
  ])('counts steps %d s apart as %d', (separationS, expectedCount) => {
    const fixes = generateTrack(
      padSpeeds([90, ...repeatSpeed(75, separationS), 60]),
    );

    expect(detectTypes(fixes)).toHaveLength(expectedCount);
  });

  it.each([
    [15, 1],
    [16, 2],
    [20, 2],
    [21, 3],
  ])('gives a drop of %d km/h severity %d', (dropKmh, severity) => {
    expect(
      replayTrip(generateTrack(padSpeeds([80, 80 - dropKmh]))).events,
    ).toMatchObject([{ severity }]);
  });

  it.each([
    ['high', 9.6, 0],
    ['high', 10, 1],
    ['low', 14.4, 0],
    ['low', 15, 1],
  ])(
    'at %s sensitivity counts a drop of %d km/h as %d',
    (sensitivity, dropKmh, expectedCount) => {
      expect(
        detectTypes(generateTrack(padSpeeds([80, 80 - dropKmh])), {
          sensitivity,
        }),
      ).toHaveLength(expectedCount);
    },
  );

  it('does not count 60 → 48 km/h reported as 16.67 → 13.33 m/s', () => {
    expect(
      detectTypes(generateTrack(padSpeeds([16.67 * 3.6, 13.33 * 3.6]))),
    ).toEqual([]);
  });

  it('does not count steady braking at 11 km/h a second when intervals jitter', () => {
    const fixes = generateTrack(padSpeeds([90, 76.8, 68, 54.8, 46]), {
      intervalsMs: [800, 1_200],
    });

    expect(detectTypes(fixes)).toEqual([]);
  });

  it('measures the change over a second at 5 Hz', () => {
    const fixes = generateTrack(padSpeeds([60, 57, 54, 51, 48, 45]), {
      intervalsMs: [200],
    });

    expect(detectTypes(fixes)).toEqual(['harsh_brake']);
  });

  it('emits the event two fixes after the step', () => {
    const scorer = createTripScorer({
      sensitivity: 'normal',
      speedCapKmh: null,
    });
    const fixes = generateTrack([
      ...repeatSpeed(80, 10),
      ...repeatSpeed(60, 10),
    ]);

    expect(fixes.findIndex(fix => scorer.addFix(fix).events.length > 0)).toBe(
      12,
    );
  });
});

describe('GPS faults', () => {
  it.each([
    ['a speed of 0 while moving', [80, 80, 80], [80, 0, 80]],
    [
      'a speed stuck at 0 while moving',
      repeatSpeed(30, 6),
      [30, 0, 0, 0, 0, 30],
    ],
    ['a small spike', [60, 60, 60], [60, 74, 60]],
    [
      'a speed held at 0 while moving off',
      [0, 4, 8, 12, 15, 17],
      [0, 0, 0, 0, 15, 17],
    ],
    [
      'a stale speed that catches up',
      [54, 47, 40, 33, 28],
      [54, 47, 47, 33, 28],
    ],
    ['a negative speed', [60, 60, 60], [60, -3.6, 60]],
    ['an impossible speed', [60, 60, 60], [60, 125_000, 60]],
    ['a missing speed', [60, 60, 60], [60, null, 60]],
  ])('%s raises no event', (_fault, trueSpeedsKmh, reportedSpeedsKmh) => {
    const fixes = overrideSpeeds(
      generateTrack(padSpeeds(trueSpeedsKmh)),
      10,
      reportedSpeedsKmh,
    );

    expect(detectTypes(fixes)).toEqual([]);
  });

  it.each([
    ['first fix', 0],
    ['last fix before a gap', 9],
    ['first fix after a gap', 10],
    ['last fix', 19],
  ])('a speed of 0 in the %s raises no event', (_position, index) => {
    const fixes = generateTrack(repeatSpeed(80, 80)).toSpliced(10, 60);

    expect(detectTypes(overrideSpeeds(fixes, index, [0]))).toEqual([]);
  });

  it('a dip of which the positions show only 60% raises no event', () => {
    const fixes = overrideSpeeds(
      generateTrack(padSpeeds([30, 19, 30])),
      11,
      [12],
    );

    expect(detectTypes(fixes)).toEqual([]);
  });

  it.each([
    [20, 47, []],
    [20, 40, ['harsh_brake']],
    [180, 47, ['harsh_brake']],
  ])(
    '%d s after a minute of poor reception, 60 → %d km/h gives %j',
    (delayS, toKmh, expected) => {
      const fixes = generateTrack([
        ...repeatSpeed(60, 60 + delayS),
        ...repeatSpeed(toKmh, 10),
      ]).map((fix, index) => offsetFix(fix, index < 60 ? index % 2 : 0));

      expect(detectTypes(fixes)).toEqual(expected);
    },
  );

  it('a launch whose position jumps further than its speed allows raises no event', () => {
    const fixes = generateTrack(padSpeeds([0, 15, 17, 19])).map((fix, index) =>
      offsetFix(fix, index > 10 ? 6 : 0),
    );

    expect(detectTypes(fixes)).toEqual([]);
  });

  it('scattered positions do not hide a hard brake', () => {
    const fixes = generateTrack(padSpeeds([80, 60])).map((fix, index) =>
      offsetFix(fix, index % 2 === 0 ? 1.5 : -1.5),
    );

    expect(detectTypes(fixes)).toEqual(['harsh_brake']);
  });
});

describe('a track without speeds', () => {
  it('raises an event where it is steady', () => {
    const fixes = removeSpeeds(
      generateTrack(padSpeeds([80, 60]), { endSpeedWeight: 1 }),
    );

    expect(detectTypes(fixes)).toEqual(['harsh_brake']);
  });

  it('raises no event where it is erratic', () => {
    const fixes = removeSpeeds(
      generateTrack(padSpeeds([60, 68, 52, 70, 72, 50, 51, 60]), {
        endSpeedWeight: 1,
      }),
    );

    expect(detectTypes(fixes)).toEqual([]);
  });
});
