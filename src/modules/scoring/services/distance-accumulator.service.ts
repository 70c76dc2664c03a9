import { calculateDistanceM } from '../../../shared/utils/geo.util';
import { MIN_MOVING_SPEED_KMH } from '../constants/scoring.constant';
import type { RoutePoint } from '../interfaces/scoring.interface';
import type { AcceptedFix } from '../interfaces/track.interface';

/** Fixes of a parked vehicle stay within this distance of where it stopped. */
const DRIFT_RADIUS_M = 40;

interface DistanceAccumulator {
  /** Returns the distance that `point` adds: 0 while the vehicle is stationary. */
  measureAddedDistanceM(point: RoutePoint, accepted: AcceptedFix): number;
}

/**
 * The haversine sum without stationary drift. Points are skipped until the vehicle
 * moves, and are then bridged by a straight line, so a slow crawl is not lost.
 */
export function createDistanceAccumulator(): DistanceAccumulator {
  let lastCounted: RoutePoint | null = null;
  let previous: RoutePoint | null = null;
  let wasOutsideRadius = false;

  function measureAddedDistanceM(
    point: RoutePoint,
    { incomingLeg, nextSpeedKmh }: AcceptedFix,
  ): number {
    const isAdjacent = lastCounted === previous;
    const meanSpeedKmh =
      ((previous?.speedKmh ?? 0) +
        (point.speedKmh ?? 0) +
        (nextSpeedKmh ?? 0)) /
      3;
    previous = point;
    if (!lastCounted || !incomingLeg) {
      lastCounted = point;
      return 0;
    }

    const distanceM = isAdjacent
      ? incomingLeg.distanceM
      : calculateDistanceM(lastCounted, point);
    const isOutsideRadius = distanceM > DRIFT_RADIUS_M;
    const hasMoved =
      meanSpeedKmh >= MIN_MOVING_SPEED_KMH ||
      (isOutsideRadius && wasOutsideRadius);
    wasOutsideRadius = isOutsideRadius && !hasMoved;
    if (!hasMoved) {
      return 0;
    }
    lastCounted = point;
    return distanceM;
  }

  return { measureAddedDistanceM };
}
