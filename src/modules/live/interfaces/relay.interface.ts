import type { Socket } from 'socket.io-client';

import type { ApiSchemas } from '../../../core/api/api-schemas';

/** OpenAPI has no type for a Socket.IO binary attachment. */
export type FrameEvent = ApiSchemas['FrameEvent'] & { jpeg: ArrayBuffer };
export type TelemetryEvent = ApiSchemas['TelemetryEvent'];

export interface RelayToClientEvents {
  frame(event: FrameEvent, acknowledge: () => void): void;
  telemetry(event: TelemetryEvent): void;
  viewers(event: ApiSchemas['ViewersEvent']): void;
  ended(event: ApiSchemas['EndedEvent']): void;
  revoked(event: ApiSchemas['RevokedEvent']): void;
}

type OnAcknowledged = (result: ApiSchemas['EventAcknowledgement']) => void;

interface ClientToRelayEvents {
  join(event: ApiSchemas['JoinEvent'], onAcknowledged: OnAcknowledged): void;
  frame(event: FrameEvent, onAcknowledged: OnAcknowledged): void;
  telemetry(event: TelemetryEvent): void;
}

export type RelaySocket = Pick<
  Socket<RelayToClientEvents, ClientToRelayEvents>,
  'on' | 'off' | 'emit' | 'disconnect'
>;

/** Opens a socket that connects once and never reconnects by itself. */
export type RelaySocketFactory = (
  relayUrl: string,
  joinToken: string,
) => RelaySocket;

export type CloseReason = ApiSchemas['EndedEvent']['reason'] | 'revoked';
