import { calculateDistanceM } from '../../../shared/utils/geo.util';
import { MIN_MOVING_SPEED_KMH } from '../constants/scoring.constant';
import type { RoutePoint } from '../interfaces/scoring.interface';
import type { AcceptedFix, TrackSample } from '../interfaces/track.interface';

/** Fixes of a parked vehicle stay within this distance of where it stopped. */
const DRIFT_RADIUS_M = 40;
/** The radius grows at this rate, because a longer stop meets larger position errors. */
const DRIFT_GROWTH_MPS = 0.1;
const MIN_OUTSIDE_FIX_COUNT = 3;
/** Not even one fix drifts this far: the vehicle moved during a gap. */
const MAX_EXCURSION_M = 250;
/** Moving off takes more evidence than continuing to move. */
const MIN_DEPARTURE_SPEED_KMH = 7;

interface DistanceAccumulator {
  /** Returns the distance that `sample` adds: 0 while the vehicle is stationary. */
  measureAddedDistanceM(sample: TrackSample, accepted: AcceptedFix): number;
}

/**
 * The haversine sum without stationary drift. Points are skipped until the vehicle
 * moves, and are then bridged by a straight line, so a slow crawl is not lost.
 */
export function createDistanceAccumulator(): DistanceAccumulator {
  let lastCounted: RoutePoint | null = null;
  let previousSpeedKmh = 0;
  let isMoving = false;
  let outsideFixCount = 0;

  function measureAddedDistanceM(
    { point, isSpeedReported }: TrackSample,
    { incomingLeg, nextSpeedKmh }: AcceptedFix,
  ): number {
    const speedKmh = point.speedKmh ?? 0;
    const meanSpeedKmh =
      (previousSpeedKmh + speedKmh + (nextSpeedKmh ?? speedKmh)) / 3;
    previousSpeedKmh = speedKmh;
    if (!lastCounted || !incomingLeg) {
      lastCounted = point;
      return 0;
    }

    const distanceM = isMoving
      ? incomingLeg.distanceM
      : calculateDistanceM(lastCounted, point);
    const elapsedS = (point.timestampMs - lastCounted.timestampMs) / 1_000;
    const driftRadiusM = DRIFT_RADIUS_M + DRIFT_GROWTH_MPS * elapsedS;
    outsideFixCount = distanceM > driftRadiusM ? outsideFixCount + 1 : 0;
    // `nextSpeedKmh` is not checked for spikes yet, so it cannot cause a departure alone.
    const hasMovingSpeed = isMoving
      ? meanSpeedKmh >= MIN_MOVING_SPEED_KMH
      : isSpeedReported &&
        speedKmh >= MIN_MOVING_SPEED_KMH &&
        meanSpeedKmh >= MIN_DEPARTURE_SPEED_KMH;
    isMoving =
      hasMovingSpeed ||
      outsideFixCount >= MIN_OUTSIDE_FIX_COUNT ||
      distanceM > MAX_EXCURSION_M;
    if (!isMoving) {
      return 0;
    }
    lastCounted = point;
    outsideFixCount = 0;
    return distanceM;
  }

  return { measureAddedDistanceM };
}
