import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { CURRENT_SCORE_DAY_COUNT } from '../../feedback/constants/feedback.constant';
import { describeShortTripRule } from '../../feedback/utils/scoring-limits.util';
import {
  calculateThresholds,
  type EventType,
  NORMALIZATION_DISTANCE_M,
  PHONE_MOTION_MIN_SPEED_KMH,
  type ScoringOptions,
  SPEEDING_MIN_DURATION_MS,
} from '../../scoring';

/** What raises each event type under `options`, in the driver's words and units. */
export function describeEventRules(
  options: ScoringOptions,
  formatter: UnitFormatter,
): Record<EventType, string> {
  const { harshChangeKmhPerS, speedLimitKmh, speedingMarginKmh } =
    calculateThresholds(options);
  const harshChange = formatter.formatSpeed(harshChangeKmhPerS);
  return {
    harsh_brake: `Slowing by more than ${harshChange} in a second.`,
    harsh_accel: `Gaining more than ${harshChange} in a second.`,
    speeding: `Over ${formatter.formatSpeed(speedLimitKmh + speedingMarginKmh)} for ${SPEEDING_MIN_DURATION_MS / 1_000} seconds. Clearmile doesn't know road speed limits.`,
    phone_motion: `Lifting or turning the phone above ${formatter.formatSpeed(PHONE_MOTION_MIN_SPEED_KMH)}. Taps and potholes don't count.`,
  };
}

export function listScoringNotes(formatter: UnitFormatter): string[] {
  const distance = formatter.formatOdometer(NORMALIZATION_DISTANCE_M / 1_000);
  return [
    `Trips over ${distance} count events per ${distance}, so a long drive isn't marked down for its length.`,
    `Your score is the average of the last ${CURRENT_SCORE_DAY_COUNT} days, and longer trips weigh more.`,
    describeShortTripRule(formatter),
    "GPS glitches are filtered out. If an event still isn't fair, dismiss it on the trip and you get the points back.",
  ];
}
