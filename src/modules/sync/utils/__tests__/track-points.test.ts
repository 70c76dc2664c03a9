import { buildFix } from '../../../../../test/factories/fix.factory';
import { decodeTrackPoints, encodeTrackPoints } from '../track-points.util';

it('keeps repeated and backward timestamps, unknown values and far-off fixes', () => {
  const fixes = [
    buildFix({ timestampMs: 5000 }),
    buildFix({ timestampMs: 5000, speedKmh: null, heading: null }),
    buildFix({
      timestampMs: 1000,
      lat: -33.8688197,
      lng: 151.2092955,
      accuracyM: null,
    }),
  ];

  expect(decodeTrackPoints(encodeTrackPoints(fixes))).toEqual(fixes);
});

it('needs at most 55 bytes for a point with the longest values', () => {
  const fixes = Array.from({ length: 3600 }, (_value, index) => ({
    timestampMs: 1_781_092_800_000.25 + index * 1000,
    lat: -33.868819712345,
    lng: -151.209295512345,
    speedKmh: 112.3456789,
    accuracyM: 14.7654321,
    heading: 271.23456,
  }));

  expect(
    JSON.stringify(encodeTrackPoints(fixes)).length / fixes.length,
  ).toBeLessThanOrEqual(55);
});
