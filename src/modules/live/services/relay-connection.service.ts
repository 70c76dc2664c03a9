import { toApiError } from '../../../core/api/api-error';
import type { Network } from '../../../core/interfaces/network.interface';
import { RESUME_TIMEOUT_MS } from '../constants/stream.constant';
import type { CloseReason, RelaySocket } from '../interfaces/relay.interface';
import type { LiveSessionRepository } from '../repositories/live-session.repository';

const RETRY_DELAY_MS = 1_000;
const ATTEMPT_TIMEOUT_MS = 7_000;

const CLOSE_REASON_BY_ERROR_CODE: Partial<Record<string, CloseReason>> = {
  live_session_ended: 'ended',
  live_session_failed: 'failed',
  live_session_not_found: 'revoked',
};

export interface RelayDependencies {
  sessions: LiveSessionRepository;
  network: Network;
  openSocket(joinToken: string): RelaySocket;
}

interface RelayConnectionOptions {
  sessionId: string;
  /** Used for the first attempt. Every other attempt requests a new token. */
  initialJoinToken?: string;
  /** Called for each new socket before it joins, to add event listeners. */
  onSocketOpened(socket: RelaySocket): void;
  onJoined?(): void;
  /** Called whenever a socket or an attempt fails and a retry follows. */
  onInterrupted(): void;
  onClosed(reason: CloseReason): void;
}

export interface RelayConnection {
  /** Starts due retries and applies timeouts. The connection has no timer of its own. */
  checkDeadlines(): void;
  closeConnection(): void;
}

/** Stays joined to one live session, and closes as `failed` after RESUME_TIMEOUT_MS without it. */
export function openRelayConnection(
  { sessions, network, openSocket }: RelayDependencies,
  options: RelayConnectionOptions,
): RelayConnection {
  const { sessionId } = options;
  let socket: RelaySocket | null = null;
  let attemptId = 0;
  let nextAttemptAtMs = Infinity;
  let failAtMs = Date.now() + RESUME_TIMEOUT_MS;

  function abortAttempt(): void {
    attemptId += 1;
    socket?.off();
    socket?.disconnect();
    socket = null;
  }

  function clearDeadlines(): void {
    nextAttemptAtMs = Infinity;
    failAtMs = Infinity;
  }

  function scheduleRetry(): void {
    abortAttempt();
    nextAttemptAtMs = Date.now() + RETRY_DELAY_MS;
    failAtMs = Math.min(failAtMs, Date.now() + RESUME_TIMEOUT_MS);
    options.onInterrupted();
  }

  // A socket does not survive a change of network, and would only find out at its ping timeout.
  const unsubscribeFromNetwork =
    network.connectionType.subscribe(scheduleRetry);

  function closeConnection(): void {
    unsubscribeFromNetwork();
    abortAttempt();
    clearDeadlines();
  }

  function closeWithReason(reason: CloseReason): void {
    closeConnection();
    options.onClosed(reason);
  }

  function joinSession(joinToken: string): void {
    socket = openSocket(joinToken);
    socket.on('connect_error', scheduleRetry);
    socket.on('disconnect', scheduleRetry);
    socket.on('ended', ({ reason }) => closeWithReason(reason));
    socket.on('revoked', () => closeWithReason('revoked'));
    options.onSocketOpened(socket);
    socket.emit('join', { sessionId }, ({ error }) => {
      if (error === null) {
        clearDeadlines();
        options.onJoined?.();
      }
    });
  }

  async function startAttempt(initialJoinToken?: string): Promise<void> {
    abortAttempt();
    const startedAttemptId = attemptId;
    nextAttemptAtMs = Date.now() + ATTEMPT_TIMEOUT_MS;
    try {
      const joinToken = await (initialJoinToken ??
        sessions.createJoinToken(sessionId));
      if (startedAttemptId === attemptId) {
        joinSession(joinToken);
      }
    } catch (error) {
      if (startedAttemptId !== attemptId) {
        return;
      }
      const closeReason = CLOSE_REASON_BY_ERROR_CODE[toApiError(error).code];
      if (closeReason) {
        closeWithReason(closeReason);
      } else {
        scheduleRetry();
      }
    }
  }

  startAttempt(options.initialJoinToken);

  return {
    checkDeadlines() {
      if (Date.now() >= failAtMs) {
        closeWithReason('failed');
      } else if (Date.now() >= nextAttemptAtMs) {
        startAttempt();
      }
    },
    closeConnection,
  };
}
