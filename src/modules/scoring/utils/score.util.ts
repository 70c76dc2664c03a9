import {
  EVENT_PENALTIES,
  MIN_SCORED_DISTANCE_M,
  MIN_SCORED_DURATION_S,
  NORMALIZATION_DISTANCE_M,
} from '../constants/scoring.constant';
import type { EventType } from '../interfaces/scoring.interface';

interface ScoreInput {
  /** The caller leaves dismissed events out. */
  events: readonly { type: EventType }[];
  distanceM: number;
  durationS: number;
}

function normalizePenalty(penalty: number, distanceM: number): number {
  return penalty / Math.max(1, distanceM / NORMALIZATION_DISTANCE_M);
}

/** The unrounded cost of one event on a trip of `distanceM`. */
export function calculatePointsLost(
  type: EventType,
  distanceM: number,
): number {
  return normalizePenalty(EVENT_PENALTIES[type], distanceM);
}

/** Returns null for a trip that is too short to score. */
export function calculateScore({
  events,
  distanceM,
  durationS,
}: ScoreInput): number | null {
  if (distanceM < MIN_SCORED_DISTANCE_M || durationS < MIN_SCORED_DURATION_S) {
    return null;
  }
  const penalty = events.reduce(
    (sum, event) => sum + EVENT_PENALTIES[event.type],
    0,
  );
  return Math.round(Math.max(0, 100 - normalizePenalty(penalty, distanceM)));
}
