import { MAX_FIX_INTERVAL_MS } from '../constants/scoring.constant';
import type {
  PointWithSpeed,
  TrackSample,
} from '../interfaces/track.interface';
import { calculateSpeedKmh, hasSpeed } from './fix.util';

/** Coordinates rounded to six decimals shift a one-second leg by up to this much. */
const POSITION_ROUNDING_KMH = 0.6;

/** The change of speed between two samples. */
export interface SpeedStep {
  start: PointWithSpeed;
  end: PointWithSpeed;
  /** Negative when braking. */
  rateKmhPerS: number;
  isSpeedReported: boolean;
  /**
   * How far the mean speed given by the positions lies outside the range from the
   * start speed to the end speed. It is 0 on a clean track.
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
  const positionSpeedKmh = calculateSpeedKmh(
    last.pathLengthM - first.pathLengthM,
    intervalMs,
  );
  const excessKmh = Math.max(
    positionSpeedKmh - Math.max(start.speedKmh, end.speedKmh),
    Math.min(start.speedKmh, end.speedKmh) - positionSpeedKmh,
  );
  return {
    start,
    end,
    // A change within less than a second is not extrapolated to a whole second.
    rateKmhPerS:
      (end.speedKmh - start.speedKmh) / Math.max(1, intervalMs / 1_000),
    isSpeedReported: first.isSpeedReported && last.isSpeedReported,
    mismatchKmh: Math.max(0, excessKmh - POSITION_ROUNDING_KMH),
  };
}
