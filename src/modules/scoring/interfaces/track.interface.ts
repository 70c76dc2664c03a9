import type { Fix } from '../../../core/interfaces/location.interface';
import type { RoutePoint } from './scoring.interface';

/** The straight line between two fixes. */
export interface Leg {
  distanceM: number;
  durationMs: number;
  speedKmh: number;
}

export interface AcceptedFix {
  fix: Fix;
  /** Null at the start of the track, and where the filter restarted it. */
  incomingLeg: Leg | null;
  /** Null at the end of the track. */
  outgoingLeg: Leg | null;
  nextSpeedKmh: number | null;
}

export interface TrackSample {
  point: RoutePoint;
  isSpeedReported: boolean;
  /** The sum of all legs so far, stationary drift included. */
  pathLengthM: number;
}

export interface PointWithSpeed extends RoutePoint {
  speedKmh: number;
}
