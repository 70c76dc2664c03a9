import type { Fix } from '../../../core/interfaces/location.interface';
import { calculateDistanceM } from '../../../shared/utils/geo.util';
import { MAX_ACCURACY_M, MAX_SPEED_KMH } from '../constants/scoring.constant';
import type { RoutePoint } from '../interfaces/scoring.interface';
import type { Leg, PointWithSpeed } from '../interfaces/track.interface';

export function calculateSpeedKmh(
  distanceM: number,
  durationMs: number,
): number {
  return (distanceM / durationMs) * 3_600;
}

/** Unknown accuracy is accepted. */
export function isUsableFix(fix: Fix): boolean {
  return (
    Number.isFinite(fix.timestampMs) &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lng) <= 180 &&
    (fix.accuracyM === null || fix.accuracyM <= MAX_ACCURACY_M)
  );
}

/** Returns null for a missing, negative or impossible speed. */
export function getReportedSpeedKmh({ speedKmh }: Fix): number | null {
  return speedKmh !== null && speedKmh >= 0 && speedKmh <= MAX_SPEED_KMH
    ? speedKmh
    : null;
}

/** Returns null when no vehicle could get from `start` to `end` in the time between them. */
export function measureLeg(start: Fix, end: Fix): Leg | null {
  const durationMs = end.timestampMs - start.timestampMs;
  if (durationMs <= 0) {
    return null;
  }
  const distanceM = calculateDistanceM(start, end);
  const speedKmh = calculateSpeedKmh(distanceM, durationMs);
  return speedKmh <= MAX_SPEED_KMH ? { distanceM, durationMs, speedKmh } : null;
}

export function hasSpeed(point: RoutePoint): point is PointWithSpeed {
  return point.speedKmh !== null;
}
