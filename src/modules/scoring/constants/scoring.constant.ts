import type { EventType, Sensitivity } from '../interfaces/scoring.interface';

/** Ordered by penalty, highest first. */
export const EVENT_TYPES: readonly EventType[] = [
  'harsh_brake',
  'harsh_accel',
  'speeding',
  'phone_motion',
];

export const EVENT_PENALTIES: Record<EventType, number> = {
  harsh_brake: 5,
  harsh_accel: 4,
  speeding: 3,
  phone_motion: 2,
};

export const SENSITIVITY_FACTORS: Record<Sensitivity, number> = {
  high: 0.8,
  normal: 1,
  low: 1.2,
};

export const HARSH_CHANGE_KMH_PER_S = 12;
export const DEFAULT_SPEED_LIMIT_KMH = 130;
export const SPEEDING_MARGIN_KMH = 10;
export const SPEEDING_MIN_DURATION_MS = 5_000;
export const PHONE_MOTION_MIN_SPEED_KMH = 15;

export const MIN_SCORED_DISTANCE_M = 200;
export const MIN_SCORED_DURATION_S = 60;
export const NORMALIZATION_DISTANCE_M = 10_000;

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED_KMH = 250;
/** A parked receiver reports speeds of up to about 1 m/s. */
export const MIN_MOVING_SPEED_KMH = 4;
/** A longer interval between fixes is a gap. One dropped fix at 1 Hz is not. */
export const MAX_FIX_INTERVAL_MS = 2_500;
