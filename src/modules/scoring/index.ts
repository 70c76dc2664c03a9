export {
  EVENT_PENALTIES,
  EVENT_TYPES,
  MIN_SCORED_DISTANCE_M,
  MIN_SCORED_DURATION_S,
  NORMALIZATION_DISTANCE_M,
  PHONE_MOTION_MIN_SPEED_KMH,
  SPEEDING_MIN_DURATION_MS,
} from './constants/scoring.constant';
export type {
  EventType,
  Impact,
  RoutePoint,
  ScoredEvent,
  ScorerOutput,
  ScorerTotals,
  ScoringOptions,
  Sensitivity,
  TripScorer,
} from './interfaces/scoring.interface';
export { createTripScorer } from './services/trip-scorer.service';
export { calculatePointsLost, calculateScore } from './utils/score.util';
export { calculateThresholds } from './utils/threshold.util';
