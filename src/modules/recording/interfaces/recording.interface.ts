import type { Incident, Vehicle } from '../../../core/database/schema';
import type { VideoQuality } from '../../../core/interfaces/camera.interface';
import type { ReadonlyObservable } from '../../../core/state/observable';
import type { EventType } from '../../scoring';

/** A condition that keeps the camera closed until it clears. */
export type VideoPauseReason =
  'camera_denied' | 'low_disk' | 'idle' | 'background';

/** `writing` holds only while the open file grows. */
export type VideoStatus =
  'starting' | 'writing' | 'restarting' | 'stopped' | VideoPauseReason;

/** `unavailable`: the preference is on, and the video is recorded without sound. */
export type AudioStatus = 'off' | 'on' | 'unavailable';

export type GpsStatus = 'searching' | 'tracking' | 'lost' | 'denied';

/** Changes rarely. Values that change with each fix are in `TripReadouts`. */
export interface TripStatus {
  video: VideoStatus;
  audio: AudioStatus;
  gps: GpsStatus;
  /** Database writes fail, and wait in memory for a retry. */
  isWriteFailing: boolean;
}

export interface TripReadouts {
  speedKmh: number | null;
  distanceM: number;
  elapsedS: number;
}

export type DriverAlert =
  | { kind: 'event'; type: EventType }
  | { kind: 'incident'; source: Incident['source']; hasVideo: boolean };

export type TripVehicle = Pick<Vehicle, 'id' | 'name'>;

/** What the screens see of the trip that is being recorded. */
export interface ActiveTrip {
  tripId: string;
  vehicle: TripVehicle;
  quality: VideoQuality;
  status: ReadonlyObservable<TripStatus>;
  readouts: ReadonlyObservable<TripReadouts>;
  alert: ReadonlyObservable<DriverAlert | null>;
}

/**
 * idle → starting → recording → finalising → idle. A failed start returns to `idle`. A failed
 * finalisation leads to `unsaved`, from which `stopTrip` enters `finalising` again.
 */
export type RecordingState =
  | { phase: 'idle'; finishedTripId: string | null }
  | { phase: 'starting' }
  | { phase: 'recording' | 'finalising' | 'unsaved'; trip: ActiveTrip };

export type StartResult = 'started' | 'location_denied';
