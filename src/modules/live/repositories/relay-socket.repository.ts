import { io } from 'socket.io-client';

import type { RelaySocket } from '../interfaces/relay.interface';

export function openRelaySocket(
  relayUrl: string,
  joinToken: string,
): RelaySocket {
  return io(relayUrl, {
    auth: { token: joinToken },
    transports: ['websocket'],
    forceNew: true,
    // The built-in reconnection needs timers, which Android suspends in the background, and it
    // would replay buffered frames.
    reconnection: false,
  });
}
