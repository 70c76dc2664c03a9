import { replayTrip } from '../../../../dev/replay/replay-trip';
import { TEST_START_MS } from '../../../../test/factories/defaults';
import {
  generateTrack,
  repeatSpeed,
} from '../../../../test/factories/track.factory';

/** `durationS` seconds span `durationS + 1` fixes. */
function holdSpeed(speedKmh, durationS) {
  return repeatSpeed(speedKmh, durationS + 1);
}

describe('speeding', () => {
  it.each([
    [140, {}, 0],
    [141, {}, 1],
    [139, { sensitivity: 'high' }, 1],
    [142, { sensitivity: 'low' }, 0],
    [60, { speedCapKmh: 50 }, 0],
    [61, { speedCapKmh: 50 }, 1],
  ])(
    'at %d km/h with %j gives %d episodes',
    (speedKmh, options, expectedCount) => {
      expect(
        replayTrip(generateTrack(holdSpeed(speedKmh, 60)), options).events,
      ).toHaveLength(expectedCount);
    },
  );

  it.each([
    [4, 0],
    [5, 1],
  ])('for %d s gives %d episodes', (durationS, expectedCount) => {
    const fixes = generateTrack([138, ...holdSpeed(143, durationS), 138]);

    expect(replayTrip(fixes).events).toHaveLength(expectedCount);
  });

  it.each([
    [4, 1],
    [5, 2],
  ])('with a break of %d s gives %d episodes', (breakS, expectedCount) => {
    const fixes = generateTrack([
      ...holdSpeed(143, 10),
      ...holdSpeed(138, breakS),
      ...holdSpeed(143, 10),
    ]);

    expect(replayTrip(fixes).events).toHaveLength(expectedCount);
  });

  it('reports the start, length and peak of the episode', () => {
    const fixes = generateTrack([
      138,
      ...holdSpeed(142, 9),
      ...holdSpeed(148, 10),
      140,
    ]);

    expect(replayTrip(fixes).events).toMatchObject([
      {
        type: 'speeding',
        timestampMs: TEST_START_MS + 1_000,
        durationMs: 20_000,
        peakSpeedKmh: 148,
        severity: 3,
      },
    ]);
  });

  it('does not count a gap towards the 5 s', () => {
    expect(
      replayTrip(generateTrack(holdSpeed(145, 63)).toSpliced(2, 60)).events,
    ).toEqual([]);
  });

  it('continues one episode through a gap', () => {
    expect(
      replayTrip(generateTrack(holdSpeed(145, 80)).toSpliced(10, 60)).events,
    ).toHaveLength(1);
  });
});
