import { clamp, sum } from 'es-toolkit/math';

import { MAX_FIX_INTERVAL_MS } from '../constants/scoring.constant';
import type {
  PointWithSpeed,
  TrackSample,
} from '../interfaces/track.interface';
import { calculateSpeedKmh, hasSpeed } from './fix.util';

/** Coordinates rounded to six decimals shift a one-second leg by about this much. */
const POSITION_ROUNDING_KMH = 0.3;
/** Timestamps that are 15 ms off shift the speed of a one-second leg by this fraction. */
const TIMING_TOLERANCE = 0.015;
/** The speed error assumed for each km/h of mismatch between speeds and positions. */
const ERROR_PER_MISMATCH = 1.5;
/** Net mismatch divided by total mismatch: near 1 for a lagging speed, near 0 for scattered positions. */
const MIN_BIAS_RATIO = 0.7;
export const MAX_SCATTER_ERROR_KMH = 7;

/** The change of speed between two samples. */
export interface SpeedStep {
  start: PointWithSpeed;
  end: PointWithSpeed;
  distanceM: number;
  /** Negative when braking. */
  rateKmhPerS: number;
  isSpeedReported: boolean;
  /**
   * How far the mean speed given by the positions lies outside the range from the
   * start speed to the end speed: negative below it, positive above. It is 0 on a clean track.
   */
  mismatchKmh: number;
}

/** The step that ends at `endIndex` and whose length is nearest to `durationMs`. Null at a gap or an unknown speed. */
export function measureStep(
  samples: readonly TrackSample[],
  endIndex: number,
  durationMs: number,
): SpeedStep | null {
  if (endIndex < 1) {
    return null;
  }
  const last = samples[endIndex];
  const targetMs = last.point.timestampMs - durationMs;
  let startIndex = endIndex - 1;
  while (
    startIndex > 0 &&
    targetMs - samples[startIndex - 1].point.timestampMs <
      samples[startIndex].point.timestampMs - targetMs
  ) {
    startIndex -= 1;
  }
  const first = samples[startIndex];
  const start = first.point;
  const end = last.point;
  const intervalMs = end.timestampMs - start.timestampMs;
  if (intervalMs > MAX_FIX_INTERVAL_MS || !hasSpeed(start) || !hasSpeed(end)) {
    return null;
  }
  const distanceM = last.pathLengthM - first.pathLengthM;
  const positionSpeedKmh = calculateSpeedKmh(distanceM, intervalMs);
  const toleranceKmh = Math.max(
    POSITION_ROUNDING_KMH,
    TIMING_TOLERANCE * positionSpeedKmh,
  );
  const minKmh = Math.min(start.speedKmh, end.speedKmh) - toleranceKmh;
  const maxKmh = Math.max(start.speedKmh, end.speedKmh) + toleranceKmh;
  return {
    start,
    end,
    distanceM,
    // A change within less than a second is not extrapolated to a whole second.
    rateKmhPerS:
      (end.speedKmh - start.speedKmh) / Math.max(1, intervalMs / 1_000),
    isSpeedReported: first.isSpeedReported && last.isSpeedReported,
    mismatchKmh: positionSpeedKmh - clamp(positionSpeedKmh, minKmh, maxKmh),
  };
}

/**
 * How wrong the reported speeds of `steps` may be. Mismatches of one sign mean that
 * the speed lags or is stuck. Mismatches that cancel out are scatter in the
 * positions, which says less about the speed, so their effect is capped.
 */
export function estimateSpeedErrorKmh(
  steps: readonly (SpeedStep | null)[],
): number {
  const mismatchesKmh = steps.map(step => step?.mismatchKmh ?? 0);
  const magnitudesKmh = mismatchesKmh.map(Math.abs);
  const errorKmh = ERROR_PER_MISMATCH * Math.max(...magnitudesKmh);
  const isBiased =
    Math.abs(sum(mismatchesKmh)) >= MIN_BIAS_RATIO * sum(magnitudesKmh);
  return isBiased ? errorKmh : Math.min(errorKmh, MAX_SCATTER_ERROR_KMH);
}
