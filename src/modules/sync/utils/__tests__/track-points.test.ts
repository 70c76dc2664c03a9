import {
  decodeTrackPoints,
  encodeTrackPoints,
  type TrackPointRow,
} from '../track-points.util';

it('keeps repeated and backward timestamps, unknown values and far-off fixes', () => {
  const rows: TrackPointRow[] = [
    [5000, 51.5072178, -0.1275862, 48.25, 4.5, 271.2],
    [5000, 51.5072178, -0.1275862, null, 4.5, null],
    [1000, -33.8688197, 151.2092955, 0, null, 0],
  ];

  const fixes = decodeTrackPoints(encodeTrackPoints(rows));

  expect(fixes.map(Object.values)).toEqual(rows);
});

it('needs at most 55 bytes for a point with the longest values', () => {
  const rows = Array.from({ length: 3600 }, (_value, index): TrackPointRow => [
    1_781_092_800_000.25 + index * 1000,
    -33.868819712345,
    -151.209295512345,
    112.3456789,
    14.7654321,
    271.23456,
  ]);

  const sizeBytes = JSON.stringify(encodeTrackPoints(rows)).length;

  expect(sizeBytes / rows.length).toBeLessThanOrEqual(55);
});
