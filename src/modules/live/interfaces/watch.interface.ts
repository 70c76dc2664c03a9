import type { EncodedFrame } from '../../../core/interfaces/camera.interface';
import type { LatLng } from '../../../core/interfaces/location.interface';
import type { ReadonlyObservable } from '../../../core/state/observable';

export type WatchStatus =
  | 'connecting'
  | 'live'
  | 'gps_only'
  | 'camera_paused'
  | 'reconnecting'
  | 'connection_lost'
  | 'access_removed'
  | 'ended';

export type ConnectionQuality = 'good' | 'fair' | 'weak';

export interface WatchState {
  status: WatchStatus;
  /** Age of the frame on screen, or else of the last telemetry. Null while the stream is current. */
  staleAgeS: number | null;
  connectionQuality: ConnectionQuality | null;
  /** Null unless the speed is current. */
  speedKmh: number | null;
  isPositionCurrent: boolean;
}

export interface WatchService {
  state: ReadonlyObservable<WatchState>;
  frame: ReadonlyObservable<EncodedFrame | null>;
  position: ReadonlyObservable<LatLng | null>;
  /** The most recent positions received, oldest first. */
  route: ReadonlyObservable<readonly LatLng[]>;
  startWatching(sessionId: string): void;
  stopWatching(): void;
}
