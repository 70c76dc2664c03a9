import {
  createFakeFileSystem,
  type FakeFileSystem,
  type FileEntry,
  readByteRange,
  type SparseFile,
} from '../../test/fakes/file-system.fake';
import type { BrowserDisk } from './browser-storage';

const KEY_PREFIX = 'files/';
const ZERO_BLOCK = new Blob([new Uint8Array(4_000_000)]);

export function createFileBlob(
  { bytes, sizeBytes }: SparseFile,
  mediaType: string,
): Blob {
  const blockCount = Math.ceil((sizeBytes - bytes.length) / ZERO_BLOCK.size);
  return new Blob([bytes, ...Array(blockCount).fill(ZERO_BLOCK)]).slice(
    0,
    sizeBytes,
    mediaType,
  );
}

export async function hashFile(file: SparseFile): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', readByteRange(file));
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export async function openPersistentFileSystem(
  disk: BrowserDisk,
): Promise<FakeFileSystem> {
  return createFakeFileSystem({
    hashFile,
    initialEntries: await disk.readEntries<FileEntry>(KEY_PREFIX),
    persistEntry: (path, entry) =>
      disk.writeEntries(store =>
        entry === null
          ? store.delete(KEY_PREFIX + path)
          : store.put(entry, KEY_PREFIX + path),
      ),
  });
}
