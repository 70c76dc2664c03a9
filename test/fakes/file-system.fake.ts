import type { FileSystem } from '../../src/core/interfaces/file-system.interface';

/** The content is `bytes`, followed by zeros up to `sizeBytes`. The zeros use no memory. */
export interface SparseFile {
  bytes: Uint8Array<ArrayBuffer>;
  sizeBytes: number;
}

export type FileEntry = SparseFile | 'directory';

export interface FakeFileSystem extends FileSystem {
  /** Writes into an existing directory. */
  writeFile(path: string, file: SparseFile): Promise<void>;
  /** Test set-up: creates missing directories too. A number is the size of a zero-filled file. */
  seedFile(path: string, content: string | Uint8Array | number): Promise<void>;
  hasPath(path: string): boolean;
  readFile(path: string): SparseFile;
  readTextFile(path: string): string;
  /** Returns the sorted paths of all files. */
  listFiles(): string[];
}

interface FakeFileSystemOptions {
  hashFile(file: SparseFile): string | Promise<string>;
  initialEntries?: Iterable<[string, FileEntry]>;
  /** Awaited after each change. `entry` is null for a deletion. */
  persistEntry?(path: string, entry: FileEntry | null): Promise<void>;
}

export function createSparseFile(
  content: string | Uint8Array | number,
): SparseFile {
  if (typeof content === 'number') {
    return { bytes: new Uint8Array(), sizeBytes: content };
  }
  const bytes = new Uint8Array(
    typeof content === 'string' ? new TextEncoder().encode(content) : content,
  );
  return { bytes, sizeBytes: bytes.length };
}

/** `endByte` is exclusive. */
export function readByteRange(
  file: SparseFile,
  startByte = 0,
  endByte = file.sizeBytes,
): Uint8Array<ArrayBuffer> {
  const range = new Uint8Array(Math.min(endByte, file.sizeBytes) - startByte);
  range.set(file.bytes.subarray(startByte, endByte));
  return range;
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function createFakeFileSystem({
  hashFile,
  initialEntries = [],
  persistEntry,
}: FakeFileSystemOptions): FakeFileSystem {
  const entries = new Map(initialEntries);

  async function setEntry(path: string, entry: FileEntry): Promise<void> {
    if (path.split('/').some(name => ['', '.', '..'].includes(name))) {
      throw new Error(`EINVAL: path "${path}" is not normalised and relative`);
    }
    const parentPath = getParentPath(path);
    if (parentPath !== '' && entries.get(parentPath) !== 'directory') {
      throw new Error(`ENOENT: directory "${parentPath}" does not exist`);
    }
    if (entries.get(path) === 'directory') {
      throw new Error(`EISDIR: path "${path}" is a directory`);
    }
    entries.set(path, entry);
    await persistEntry?.(path, entry);
  }

  async function createDirectory(path: string): Promise<void> {
    const missingPaths = path
      .split('/')
      .map((_name, index, names) => names.slice(0, index + 1).join('/'))
      .filter(ancestorPath => !entries.has(ancestorPath));
    await Promise.all(
      missingPaths.map(missingPath => setEntry(missingPath, 'directory')),
    );
  }

  function readFile(path: string): SparseFile {
    const entry = entries.get(path);
    if (entry === undefined || entry === 'directory') {
      throw new Error(`ENOENT: file "${path}" does not exist`);
    }
    return entry;
  }

  return {
    createDirectory,
    readFile,
    hasPath: path => entries.has(path),
    writeFile: setEntry,
    writeTextFile: (path, content) => setEntry(path, createSparseFile(content)),
    readTextFile: path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(
        readFile(path).bytes,
      ),
    calculateSha256: async path => hashFile(readFile(path)),
    listFiles: () =>
      [...entries.keys()]
        .filter(path => entries.get(path) !== 'directory')
        .sort(),
    listDirectory: async path =>
      [...entries.keys()]
        .filter(entryPath => getParentPath(entryPath) === path)
        .map(entryPath => entryPath.slice(entryPath.lastIndexOf('/') + 1)),
    async getFileSize(path) {
      const entry = entries.get(path);
      return entry === 'directory' ? 0 : (entry?.sizeBytes ?? null);
    },
    async seedFile(path, content) {
      if (path.includes('/')) {
        await createDirectory(getParentPath(path));
      }
      await setEntry(path, createSparseFile(content));
    },
    async deletePath(path) {
      const deletedPaths = [...entries.keys()].filter(
        entryPath => entryPath === path || entryPath.startsWith(`${path}/`),
      );
      deletedPaths.forEach(deletedPath => entries.delete(deletedPath));
      await Promise.all(
        deletedPaths.map(deletedPath => persistEntry?.(deletedPath, null)),
      );
    },
  };
}
