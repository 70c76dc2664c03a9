import {
  DEFAULT_SPEED_LIMIT_KMH,
  HARSH_CHANGE_KMH_PER_S,
  SENSITIVITY_FACTORS,
  SPEEDING_MARGIN_KMH,
} from '../constants/scoring.constant';
import type {
  ScoredEvent,
  ScoringOptions,
} from '../interfaces/scoring.interface';

/** GPS reports m/s to two decimals, so an exact 12 km/h change can read as 12.04. */
export const SPEED_ROUNDING_KMH = 0.04;

export interface Thresholds {
  harshChangeKmhPerS: number;
  speedLimitKmh: number;
  speedingMarginKmh: number;
}

export function calculateThresholds({
  sensitivity,
  speedCapKmh,
}: ScoringOptions): Thresholds {
  const factor = SENSITIVITY_FACTORS[sensitivity];
  return {
    harshChangeKmhPerS: HARSH_CHANGE_KMH_PER_S * factor,
    speedLimitKmh: speedCapKmh ?? DEFAULT_SPEED_LIMIT_KMH,
    speedingMarginKmh: SPEEDING_MARGIN_KMH * factor,
  };
}

export function calculateSeverity(
  value: number,
  threshold: number,
): ScoredEvent['severity'] {
  const ratio = value / threshold;
  if (ratio >= 1.67) {
    return 3;
  }
  return ratio >= 1.33 ? 2 : 1;
}
