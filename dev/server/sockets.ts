import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const CONNECT_TIMEOUT_MS = 2000;
const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 150;

export async function isPortOpen(
  port: number,
  host = '127.0.0.1',
): Promise<boolean> {
  const socket = connect({ port, host, timeout: CONNECT_TIMEOUT_MS });
  socket.on('timeout', () => socket.destroy(new Error('Connection timed out')));
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Polls `url` until it answers with a 2xx status. */
export async function waitForUrl(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    signal.throwIfAborted();
    await setTimeout(POLL_INTERVAL_MS);
  }
}
