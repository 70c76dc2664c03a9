import { minBy } from 'es-toolkit/array';

import type { RouteVertex } from '../../../core/database/schema';
import { interpolatePosition } from '../../../shared/map/projection.util';
import type { LatLng } from '../../../shared/utils/geo.util';
import type { RoutePoint } from '../../scoring';
import { MAX_POINT_INTERVAL_MS } from '../constants/trip.constant';

/** Returns the point closest in time to `timestampMs`, or null in a GPS gap. */
export function findNearestPoint(
  points: readonly RoutePoint[],
  timestampMs: number,
): RoutePoint | null {
  const getOffsetMs = (point: RoutePoint): number =>
    Math.abs(point.timestampMs - timestampMs);
  const nearest = minBy(points, getOffsetMs);
  return nearest && getOffsetMs(nearest) <= MAX_POINT_INTERVAL_MS / 2
    ? nearest
    : null;
}

/** Returns the position on `route` at `timestampMs`, clamped to its ends. Null if it is empty. */
export function interpolateRoute(
  route: readonly RouteVertex[],
  timestampMs: number,
): LatLng | null {
  const nextIndex = route.findIndex(vertex => vertex.timestampMs > timestampMs);
  if (nextIndex <= 0) {
    const end = route[nextIndex === 0 ? 0 : route.length - 1];
    return end ? { lat: end.lat, lng: end.lng } : null;
  }
  const previous = route[nextIndex - 1];
  const next = route[nextIndex];
  const fraction =
    (timestampMs - previous.timestampMs) /
    (next.timestampMs - previous.timestampMs);
  return interpolatePosition(previous, next, fraction);
}

/** Splits chronological `points` into runs without a GPS gap. */
export function splitAtGaps(points: readonly RoutePoint[]): RoutePoint[][] {
  const runs: RoutePoint[][] = [];
  let previousTimestampMs = -Infinity;
  for (const point of points) {
    if (point.timestampMs - previousTimestampMs > MAX_POINT_INTERVAL_MS) {
      runs.push([]);
    }
    runs[runs.length - 1].push(point);
    previousTimestampMs = point.timestampMs;
  }
  return runs;
}
