import { noop } from 'es-toolkit/function';

import { toApiError } from '../../../core/api/api-error';
import type { FrameEncoder } from '../../../core/interfaces/camera.interface';
import { createObservable } from '../../../core/state/observable';
import type {
  BroadcastService,
  BroadcastState,
  BroadcastTrip,
  VehicleTelemetry,
} from '../interfaces/broadcast.interface';
import type { CloseReason } from '../interfaces/relay.interface';
import { type Publisher, startPublisher } from './publisher.service';
import type { RelayDependencies } from './relay-connection.service';

const MAX_FIX_AGE_MS = 5_000;
const FAILURE_MESSAGE_DURATION_MS = 10_000;

const OFF_STATE: BroadcastState = {
  status: 'off',
  viewerNames: [],
  hasAcceptedViewers: false,
  sentBytes: 0,
  failureMessage: null,
};

const CLOSE_MESSAGES: Record<CloseReason, string> = {
  failed: 'Live stopped: connection lost',
  ended: 'Live moved to your other phone',
  revoked: 'Live stopped: you were signed out',
};

function describeStartFailure(error: unknown): string {
  return toApiError(error).status === null
    ? "Can't go live: no connection"
    : "Can't go live right now. Try again later";
}

export function createBroadcastService(
  relay: RelayDependencies,
): BroadcastService {
  const state = createObservable(OFF_STATE);
  let encoder: FrameEncoder | null = null;
  let telemetry: VehicleTelemetry | null = null;
  let telemetryUpdatedAtMs = 0;
  let broadcast: { sessionId: string; publisher: Publisher } | null = null;
  let startId = 0;
  let failureTimer: ReturnType<typeof setTimeout> | undefined;

  function updateState(changes: Partial<BroadcastState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function resetBroadcast(): void {
    startId += 1;
    clearTimeout(failureTimer);
    broadcast?.publisher.stopPublishing();
    broadcast = null;
    state.setValue(OFF_STATE);
  }

  function failBroadcast(failureMessage: string): void {
    resetBroadcast();
    updateState({ failureMessage });
    failureTimer = setTimeout(resetBroadcast, FAILURE_MESSAGE_DURATION_MS);
  }

  function endSession(sessionId: string): void {
    // If the request fails, the server times the session out.
    relay.sessions.endSession(sessionId).catch(noop);
  }

  async function startBroadcast(trip: BroadcastTrip): Promise<void> {
    if (state.getValue().status !== 'off') {
      return;
    }
    resetBroadcast();
    const currentStartId = startId;
    updateState({ status: 'starting' });
    try {
      const session = await relay.sessions.createSession(trip);
      if (currentStartId !== startId) {
        endSession(session.id);
        return;
      }
      updateState({ hasAcceptedViewers: session.acceptedViewerCount > 0 });
      const publisher = startPublisher(relay, {
        session,
        getEncoder: () => encoder,
        getTelemetry: () =>
          Date.now() - telemetryUpdatedAtMs <= MAX_FIX_AGE_MS
            ? telemetry
            : null,
        onStateChanged: updateState,
        onClosed: reason => failBroadcast(CLOSE_MESSAGES[reason]),
      });
      broadcast = { sessionId: session.id, publisher };
    } catch (error) {
      if (currentStartId === startId) {
        failBroadcast(describeStartFailure(error));
      }
    }
  }

  return {
    state,
    startBroadcast,
    stopBroadcast() {
      if (broadcast) {
        endSession(broadcast.sessionId);
      }
      resetBroadcast();
    },
    setFrameEncoder(nextEncoder) {
      if (nextEncoder !== encoder) {
        encoder = nextEncoder;
        broadcast?.publisher.handleEncoderChange();
      }
    },
    updateTelemetry(nextTelemetry) {
      telemetry = nextTelemetry;
      telemetryUpdatedAtMs = Date.now();
      broadcast?.publisher.checkDeadlines();
    },
  };
}
