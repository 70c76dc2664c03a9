import { isEqual } from 'es-toolkit/predicate';

import type { EncodedFrame } from '../../../core/interfaces/camera.interface';
import type { LatLng } from '../../../core/interfaces/location.interface';
import { createObservable } from '../../../core/state/observable';
import { DEADLINE_CHECK_INTERVAL_MS } from '../constants/stream.constant';
import type {
  CloseReason,
  FrameEvent,
  TelemetryEvent,
} from '../interfaces/relay.interface';
import type { WatchService, WatchStatus } from '../interfaces/watch.interface';
import {
  openRelayConnection,
  type RelayConnection,
  type RelayDependencies,
} from './relay-connection.service';
import { createStreamMonitor } from './stream-monitor.service';

/** Ten minutes of telemetry. */
const MAX_ROUTE_POINT_COUNT = 300;

const STATUS_BY_CLOSE_REASON: Record<CloseReason, WatchStatus> = {
  ended: 'ended',
  failed: 'connection_lost',
  revoked: 'access_removed',
};

export function createWatchService(relay: RelayDependencies): WatchService {
  let monitor = createStreamMonitor();
  let watchedSessionId: string | null = null;
  let connection: RelayConnection | null = null;
  let closeReason: CloseReason | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  const state = createObservable(monitor.getState());
  const frame = createObservable<EncodedFrame | null>(null);
  const position = createObservable<LatLng | null>(null);
  const route = createObservable<readonly LatLng[]>([]);

  function updateState(): void {
    const nextState = monitor.getState();
    if (closeReason) {
      nextState.status = STATUS_BY_CLOSE_REASON[closeReason];
    }
    if (!isEqual(nextState, state.getValue())) {
      state.setValue(nextState);
    }
  }

  function clearStream(): void {
    monitor = createStreamMonitor();
    frame.setValue(null);
    position.setValue(null);
    route.setValue([]);
  }

  function handleFrame(event: FrameEvent, acknowledge: () => void): void {
    acknowledge();
    monitor.recordFrame(event.timestampMs);
    frame.setValue(event);
    updateState();
  }

  function handleTelemetry(event: TelemetryEvent): void {
    monitor.recordTelemetry(event);
    const { lat, lng } = event;
    if (lat !== null && lng !== null) {
      position.setValue({ lat, lng });
      route.setValue(
        [...route.getValue(), { lat, lng }].slice(-MAX_ROUTE_POINT_COUNT),
      );
    }
    updateState();
  }

  function handleInterruption(): void {
    monitor.recordInterruption();
    updateState();
  }

  function handleClose(reason: CloseReason): void {
    closeReason = reason;
    // The last frame and position outlast only a failure, which the driver did not choose.
    if (reason !== 'failed') {
      clearStream();
    }
    handleInterruption();
  }

  function stopWatching(): void {
    clearInterval(timer);
    connection?.closeConnection();
    connection = null;
    handleInterruption();
  }

  function startWatching(sessionId: string): void {
    closeReason = null;
    if (sessionId !== watchedSessionId) {
      watchedSessionId = sessionId;
      clearStream();
    }
    stopWatching();
    connection = openRelayConnection(relay, {
      sessionId,
      onSocketOpened(socket) {
        socket.on('frame', handleFrame);
        socket.on('telemetry', handleTelemetry);
      },
      onInterrupted: handleInterruption,
      onClosed: handleClose,
    });
    timer = setInterval(() => {
      connection?.checkDeadlines();
      updateState();
    }, DEADLINE_CHECK_INTERVAL_MS);
  }

  return { state, frame, position, route, startWatching, stopWatching };
}
