import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { FrameEncoder } from '../../../core/interfaces/camera.interface';
import {
  DEADLINE_CHECK_INTERVAL_MS,
  TELEMETRY_INTERVAL_MS,
} from '../constants/stream.constant';
import type {
  BroadcastState,
  VehicleTelemetry,
} from '../interfaces/broadcast.interface';
import type {
  CloseReason,
  RelaySocket,
  TelemetryEvent,
} from '../interfaces/relay.interface';
import { createFrameSender, type FrameSender } from './frame-sender.service';
import { createProfileSelector } from './profile-selector.service';
import {
  openRelayConnection,
  type RelayDependencies,
} from './relay-connection.service';

interface PublisherOptions {
  session: ApiSchemas['StartedLiveSession'];
  getEncoder(): FrameEncoder | null;
  /** Returns null without a recent fix. */
  getTelemetry(): VehicleTelemetry | null;
  onStateChanged(changes: Partial<BroadcastState>): void;
  onClosed(reason: CloseReason): void;
}

export interface Publisher {
  handleEncoderChange(): void;
  checkDeadlines(): void;
  stopPublishing(): void;
}

/** Sends the frames and telemetry of one live session while it has viewers. */
export function startPublisher(
  relay: RelayDependencies,
  {
    session,
    getEncoder,
    getTelemetry,
    onStateChanged,
    onClosed,
  }: PublisherOptions,
): Publisher {
  const profileSelector = createProfileSelector();
  let socket: RelaySocket | null = null;
  let frameSender: FrameSender | null = null;
  let hasViewers = false;
  let cameraState: TelemetryEvent['cameraState'] = getEncoder() ? 'on' : 'off';
  let nextTelemetryAtMs = 0;
  let sentBytes = 0;

  function sendTelemetry(): void {
    const telemetry = getTelemetry();
    // Half a check early, so that the nearest check sends it and the interval does not drift.
    nextTelemetryAtMs =
      Date.now() + TELEMETRY_INTERVAL_MS - DEADLINE_CHECK_INTERVAL_MS / 2;
    socket?.emit('telemetry', {
      speedKmh: telemetry?.speedKmh ?? null,
      lat: telemetry?.lat ?? null,
      lng: telemetry?.lng ?? null,
      cameraState,
      timestampMs: Date.now(),
    });
    onStateChanged({ sentBytes });
  }

  function updateOutputs(): void {
    if (hasViewers) {
      sendTelemetry();
    }
    frameSender?.setEncoder(hasViewers ? getEncoder() : null);
  }

  function setViewerNames(viewerNames: readonly string[]): void {
    hasViewers = viewerNames.length > 0;
    onStateChanged({ viewerNames, sentBytes });
    updateOutputs();
  }

  const connection = openRelayConnection(relay, {
    sessionId: session.id,
    initialJoinToken: session.joinToken,
    onSocketOpened(openedSocket) {
      socket = openedSocket;
      frameSender?.setEncoder(null);
      frameSender = createFrameSender(socket, profileSelector, byteCount => {
        sentBytes += byteCount;
      });
      socket.on('viewers', ({ viewerNames }) => {
        if (viewerNames.length > 0) {
          onStateChanged({ hasAcceptedViewers: true });
        }
        setViewerNames(viewerNames);
      });
    },
    onJoined: () => onStateChanged({ status: 'live' }),
    onInterrupted() {
      setViewerNames([]);
      onStateChanged({ status: 'reconnecting' });
    },
    onClosed,
  });

  function checkDeadlines(): void {
    connection.checkDeadlines();
    if (hasViewers && Date.now() >= nextTelemetryAtMs) {
      sendTelemetry();
    }
  }

  const timer = setInterval(checkDeadlines, DEADLINE_CHECK_INTERVAL_MS);

  return {
    handleEncoderChange() {
      cameraState = getEncoder() ? 'on' : 'paused';
      updateOutputs();
    },
    checkDeadlines,
    stopPublishing() {
      clearInterval(timer);
      setViewerNames([]);
      connection.closeConnection();
    },
  };
}
