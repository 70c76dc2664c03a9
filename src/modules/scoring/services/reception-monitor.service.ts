import type { LatLng } from '../../../shared/utils/geo.util';
import { calculateSpeedKmh } from '../utils/fix.util';
import {
  MAX_SCATTER_ERROR_KMH,
  type SpeedStep,
} from '../utils/speed-step.util';

/** Rounded coordinates change a leg's length by up to this much. */
const FIVE_DECIMALS_ROUNDING_M = 1.6;
const SIX_DECIMALS_ROUNDING_M = 0.16;
/** An interval this near to 1 s may be exactly 1 s, with jitter in its timestamps. */
const MAX_JITTER_MS = 200;
const BASELINE_TIME_CONSTANT_MS = 60_000;
/** A large error is about three times the mean one. */
const BASELINE_ERROR_PER_MISMATCH = 3;

interface ReceptionMonitor {
  addStep(step: SpeedStep): void;
  /** Whether speeds and positions have agreed, to their precision, in every step so far. */
  isClean(): boolean;
  /** The speed error to expect from the mismatches of the last minute. */
  getBaselineErrorKmh(): number;
}

function hasFiveDecimals({ lat, lng }: LatLng): boolean {
  return (
    Math.round(lat * 1e5) / 1e5 === lat && Math.round(lng * 1e5) / 1e5 === lng
  );
}

/** The mismatch that rounded coordinates and timestamp jitter can cause in a step. */
function calculatePrecisionKmh({ start, end }: SpeedStep): number {
  const intervalMs = end.timestampMs - start.timestampMs;
  const jitterMs = Math.abs(intervalMs - 1_000);
  const jitterKmh =
    jitterMs <= MAX_JITTER_MS
      ? (Math.max(start.speedKmh, end.speedKmh) * jitterMs) / intervalMs
      : 0;
  const roundingM =
    hasFiveDecimals(start) && hasFiveDecimals(end)
      ? FIVE_DECIMALS_ROUNDING_M
      : SIX_DECIMALS_ROUNDING_M;
  return jitterKmh + calculateSpeedKmh(roundingM, intervalMs);
}

/**
 * Tracks the receiver's quality beyond the few seconds around a step. With poor
 * reception, speeds and positions can agree for that long and both be wrong.
 */
export function createReceptionMonitor(): ReceptionMonitor {
  let isClean = true;
  let baselineErrorKmh = 0;
  let latestStepMs = -Infinity;

  function addStep(step: SpeedStep): void {
    const { start, end } = step;
    const mismatchKmh = Math.abs(step.mismatchKmh);
    if (isClean && mismatchKmh > 0) {
      isClean = mismatchKmh <= calculatePrecisionKmh(step);
    }
    const errorKmh = Math.min(
      BASELINE_ERROR_PER_MISMATCH * mismatchKmh,
      MAX_SCATTER_ERROR_KMH,
    );
    // Above 1 Hz, consecutive steps overlap.
    const addedMs = end.timestampMs - Math.max(latestStepMs, start.timestampMs);
    baselineErrorKmh +=
      ((errorKmh - baselineErrorKmh) * addedMs) / BASELINE_TIME_CONSTANT_MS;
    latestStepMs = end.timestampMs;
  }

  return {
    addStep,
    isClean: () => isClean,
    getBaselineErrorKmh: () => baselineErrorKmh,
  };
}
