import type { FileTransfer } from '../../src/core/interfaces/file-transfer.interface';
import type { Network } from '../../src/core/interfaces/network.interface';
import {
  createSparseFile,
  type FakeFileSystem,
  readByteRange,
} from './file-system.fake';

/** Sends a real HTTP request, and rejects while `network` is offline. */
export async function fetchOverNetwork(
  network: Network,
  url: string,
  init: RequestInit,
): Promise<Response> {
  if (network.connectionType.getValue() === 'offline') {
    throw new Error(`Request to ${url} failed: connectionType is offline`);
  }
  return fetch(url, init);
}

export function createFakeFileTransfer(
  fileSystem: FakeFileSystem,
  network: Network,
): FileTransfer {
  return {
    async uploadRange({ path, startByte, endByte }, { url, headers }) {
      const body = readByteRange(fileSystem.readFile(path), startByte, endByte);
      const response = await fetchOverNetwork(network, url, {
        method: 'PUT',
        headers,
        body,
      });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ url, headers }, path) {
      const response = await fetchOverNetwork(network, url, { headers });
      const bytes = new Uint8Array(await response.arrayBuffer());
      await fileSystem.writeFile(path, createSparseFile(bytes));
      return { status: response.status };
    },
  };
}
