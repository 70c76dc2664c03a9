import { EventEmitter } from 'node:events';

import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {
  FrameEvent,
  RelaySocket,
  RelaySocketFactory,
  RelayToClientEvents,
  TelemetryEvent,
} from '../../src/modules/live/interfaces/relay.interface';

export const FAKE_SESSION_ID = 'live-session-1';

export interface FakeLiveServer {
  /** Serves the live-session routes. */
  http: AxiosInstance;
  openSocket: RelaySocketFactory;
  /** Each request that reached the server, as "METHOD path". */
  requests: string[];
  /** The token of each socket that was opened. */
  joinTokens: string[];
  frames: (FrameEvent & { receivedAtMs: number })[];
  telemetryEvents: TelemetryEvent[];
  /** A frame is acknowledged once it has crossed an uplink of this speed. At 0, none is. */
  uplinkKbps: number;
  /** When set, requests for a join token fail with this code. */
  joinTokenErrorCode: string | null;
  isConnected(): boolean;
  /** False drops the socket, and fails requests and new sockets. */
  setReachable(isReachable: boolean): void;
  emitEvent<Name extends keyof RelayToClientEvents>(
    name: Name,
    ...eventArguments: Parameters<RelayToClientEvents[Name]>
  ): void;
}

/** The relay and its HTTP routes for one client. Tests replay the relay's events with `emitEvent`. */
export function createFakeLiveServer(): FakeLiveServer {
  let client: EventEmitter | null = null;
  let isReachable = true;
  let uplinkFreeAtMs = 0;
  let tokenCount = 0;

  async function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    server.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    const response = { config, headers: {}, statusText: '' };
    const code = server.joinTokenErrorCode;
    if (code && config.url?.endsWith('/join-tokens')) {
      throw new AxiosError(code, AxiosError.ERR_BAD_REQUEST, config, null, {
        ...response,
        status: 410,
        data: { code, message: code },
      });
    }
    tokenCount += 1;
    return {
      ...response,
      status: 201,
      data: {
        id: FAKE_SESSION_ID,
        joinToken: `token-${tokenCount}`,
        acceptedViewerCount: 1,
      },
    };
  }

  function receiveFrame(frame: FrameEvent, acknowledge: () => void): void {
    const durationMs = (8 * frame.jpeg.byteLength) / server.uplinkKbps;
    uplinkFreeAtMs = Math.max(uplinkFreeAtMs, Date.now()) + durationMs;
    server.frames.push({ ...frame, receivedAtMs: uplinkFreeAtMs });
    if (Number.isFinite(uplinkFreeAtMs)) {
      setTimeout(acknowledge, uplinkFreeAtMs - Date.now());
    }
  }

  function openSocket(_relayUrl: string, joinToken: string): RelaySocket {
    const emitter = new EventEmitter();
    server.joinTokens.push(joinToken);
    uplinkFreeAtMs = 0;
    client = isReachable ? emitter : null;
    if (!isReachable) {
      setTimeout(() => emitter.emit('connect_error'), 0);
    }

    function receiveEvent(
      name: string,
      payload: unknown,
      onAcknowledged?: (result: { error: null }) => void,
    ): void {
      const acknowledge = (): unknown =>
        client === emitter && onAcknowledged?.({ error: null });
      if (client !== emitter) {
        return;
      }
      if (name === 'frame') {
        receiveFrame(payload as FrameEvent, acknowledge);
      } else if (name === 'telemetry') {
        server.telemetryEvents.push(payload as TelemetryEvent);
      } else {
        setTimeout(acknowledge, 0);
      }
    }

    const socket: Record<keyof RelaySocket, unknown> = {
      on: emitter.on.bind(emitter),
      off: () => emitter.removeAllListeners(),
      emit: receiveEvent,
      disconnect() {
        client = client === emitter ? null : client;
      },
    };
    return socket as RelaySocket;
  }

  const server: FakeLiveServer = {
    http: axios.create({ adapter: handleRequest }),
    openSocket,
    requests: [],
    joinTokens: [],
    frames: [],
    telemetryEvents: [],
    uplinkKbps: 10_000,
    joinTokenErrorCode: null,
    isConnected: () => client !== null,
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
      if (!isReachable) {
        client?.emit('disconnect');
      }
    },
    emitEvent: (name, ...eventArguments) =>
      client?.emit(name, ...eventArguments),
  };
  return server;
}
