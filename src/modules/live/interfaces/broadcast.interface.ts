import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { FrameEncoder } from '../../../core/interfaces/camera.interface';
import type { LatLng } from '../../../core/interfaces/location.interface';
import type { ReadonlyObservable } from '../../../core/state/observable';

export type BroadcastTrip = ApiSchemas['LiveSessionRequest'];

export interface VehicleTelemetry extends LatLng {
  speedKmh: number | null;
}

export interface BroadcastState {
  status: 'off' | 'starting' | 'live' | 'reconnecting';
  /** The viewers who are watching now. */
  viewerNames: readonly string[];
  hasAcceptedViewers: boolean;
  sentBytes: number;
  /** Why the broadcast stopped or did not start, in the driver's words. It clears by itself. */
  failureMessage: string | null;
}

export interface BroadcastService {
  state: ReadonlyObservable<BroadcastState>;
  /** Never rejects: a failure appears in `state`. */
  startBroadcast(trip: BroadcastTrip): Promise<void>;
  /** Stops sending at once and tells the server in the background. Does nothing while off. */
  stopBroadcast(): void;
  /** Pass null while the camera is paused or denied. */
  setFrameEncoder(encoder: FrameEncoder | null): void;
  /** Call on each fix: fixes also drive the broadcast's deadlines while timers are suspended. */
  updateTelemetry(telemetry: VehicleTelemetry): void;
}
