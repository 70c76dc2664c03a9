import { generateFixes } from '../../../../../test/factories/fix.factory';
import { generateWindingRoute } from '../../../../../test/factories/route.factory';
import {
  calculateDistanceM,
  type LatLng,
} from '../../../../shared/utils/geo.util';
import type { RoutePoint } from '../../../scoring';
import { simplifyRoute } from '../route-simplification.util';
import { createTrackOverviewBuilder } from '../track-overview.util';

const TEN_HOURS_S = 36_000;

function buildSummary(points: RoutePoint[]) {
  const builder = createTrackOverviewBuilder();
  points.forEach(builder.addPoint);
  return builder.build();
}

function measureLengthM(route: LatLng[]) {
  return route
    .slice(1)
    .reduce(
      (sum, vertex, index) => sum + calculateDistanceM(route[index], vertex),
      0,
    );
}

describe('the overview of a 10-hour trip', () => {
  const points = generateWindingRoute(TEN_HOURS_S);
  points[1_234].speedKmh = 151;
  points[20_001].speedKmh = 149;
  points[30_007].speedKmh = 0;
  const [tunnelEntry, tunnelExit] = [points[9_999], points[10_060]];
  points.splice(10_000, 60);
  const { overview, thumbnailRoute } = buildSummary(points);

  it('has at most 1,000 route vertices, 1,000 speed samples and 40 thumbnail vertices', () => {
    expect(overview.route.length).toBeLessThanOrEqual(1_000);
    expect(overview.speeds.length).toBeLessThanOrEqual(1_000);
    expect(thumbnailRoute.length).toBeLessThanOrEqual(40);
  });

  it('starts and ends where the trip does', () => {
    expect(calculateDistanceM(overview.route[0], points[0])).toBeLessThan(1);
    expect(
      calculateDistanceM(overview.route.at(-1)!, points.at(-1)!),
    ).toBeLessThan(1);
  });

  it('keeps 99% of the length of a winding road', () => {
    expect(
      measureLengthM(overview.route) / measureLengthM(points),
    ).toBeGreaterThan(0.99);
  });

  it('keeps peaks and dips that last one second', () => {
    expect(overview.speeds.map(({ speedKmh }) => speedKmh)).toEqual(
      expect.arrayContaining([151, 149, 0]),
    );
  });

  it('marks a 60 s tunnel as the only gap, between its exact ends', () => {
    const gapIndexes = overview.speeds.flatMap(({ speedKmh }, index) =>
      speedKmh === null ? index : [],
    );

    expect(gapIndexes).toHaveLength(1);
    expect(overview.speeds[gapIndexes[0] - 1].timestampMs).toBe(
      tunnelEntry.timestampMs,
    );
    expect(overview.speeds[gapIndexes[0] + 1].timestampMs).toBe(
      tunnelExit.timestampMs,
    );
  });
});

describe('createTrackOverviewBuilder', () => {
  it('builds an empty overview from no points', () => {
    expect(buildSummary([])).toEqual({
      overview: { route: [], speeds: [] },
      thumbnailRoute: [],
    });
  });

  it('keeps every speed of a short trip', () => {
    const { overview } = buildSummary(generateFixes([0, 10, 20, 15]));

    expect(overview.speeds.map(({ speedKmh }) => speedKmh)).toEqual([
      0, 10, 20, 15,
    ]);
  });

  it('shows a stretch of unknown speed as a gap and not as zero', () => {
    const points = generateFixes(Array(12).fill(50)).map((fix, index) =>
      index === 0 || index === 11 ? fix : { ...fix, speedKmh: null },
    );

    expect(
      buildSummary(points).overview.speeds.map(({ speedKmh }) => speedKmh),
    ).toEqual([50, null, 50]);
  });

  it('stays bounded when every point follows a gap', () => {
    const points = generateWindingRoute(TEN_HOURS_S).filter(
      (_, index) => index % 10 === 0,
    );

    expect(buildSummary(points).overview.speeds.length).toBeLessThanOrEqual(
      1_000,
    );
  });
});

describe('simplifyRoute', () => {
  const toRoute = (steps: number[][]) =>
    steps.map(([north, east]) => ({ lat: north / 1000, lng: east / 1000 }));

  it('keeps a corner and drops the vertices of straight roads', () => {
    const route = toRoute([
      [0, 0],
      [1, 0],
      [2, 0],
      [2, 1],
      [2, 2],
    ]);

    expect(simplifyRoute(route, 10)).toEqual(
      toRoute([
        [0, 0],
        [2, 0],
        [2, 2],
      ]),
    );
  });

  it('keeps the turning point of a route that returns along the same road', () => {
    const route = toRoute([
      [0, 0],
      [1, 0],
      [2, 0],
      [1, 0],
      [0, 0],
    ]);

    expect(simplifyRoute(route, 3)).toEqual(
      toRoute([
        [0, 0],
        [2, 0],
        [0, 0],
      ]),
    );
  });

  it('treats a straight road across the antimeridian as straight', () => {
    const route = [179.998, 179.999, -179.999, -179.998].map(lng => ({
      lat: -16.8,
      lng,
    }));

    expect(simplifyRoute(route, 10)).toEqual([route[0], route[3]]);
  });
});
