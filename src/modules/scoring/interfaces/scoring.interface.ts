import type { Fix } from '../../../core/interfaces/location.interface';
import type { MotionSample } from '../../../core/interfaces/motion.interface';

export type EventType =
  'harsh_brake' | 'harsh_accel' | 'speeding' | 'phone_motion';

export type Sensitivity = 'low' | 'normal' | 'high';

export interface ScoringOptions {
  sensitivity: Sensitivity;
  speedCapKmh: number | null;
}

export interface ScoredEvent {
  type: EventType;
  timestampMs: number;
  lat: number;
  lng: number;
  severity: 1 | 2 | 3;
  durationMs: number;
  startSpeedKmh: number;
  endSpeedKmh: number;
  peakSpeedKmh: number;
}

/** A fix that passed the filters, with its cleaned speed. */
export interface RoutePoint {
  timestampMs: number;
  lat: number;
  lng: number;
  speedKmh: number | null;
}

export interface Impact {
  timestampMs: number;
  peakG: number;
}

/**
 * What one call added. An event that grows is emitted again with the same
 * `type` and `timestampMs`, and replaces its earlier version.
 */
export interface ScorerOutput {
  points: readonly RoutePoint[];
  events: readonly ScoredEvent[];
  impacts: readonly Impact[];
}

export interface ScorerTotals {
  distanceM: number;
  maxSpeedKmh: number;
  /** The speed at the newest fix, without the look-ahead delay. */
  currentSpeedKmh: number | null;
  firstPoint: RoutePoint | null;
  lastPoint: RoutePoint | null;
  lastMovementMs: number | null;
}

/** Points are emitted one fix late, and harsh events two; `finish` flushes both. */
export interface TripScorer {
  addFix(fix: Fix): ScorerOutput;
  addMotionSample(sample: MotionSample): ScorerOutput;
  finish(): ScorerOutput;
  getTotals(): ScorerTotals;
}
