import type {
  SharedFile,
  ShareSheet,
} from '../../src/core/interfaces/share-sheet.interface';
import type { FakeFileSystem } from './file-system.fake';

export interface FakeShareSheet extends ShareSheet {
  /** Each call, with the files' content at that time. */
  shares: {
    title: string;
    files: (SharedFile & { text: string; sizeBytes: number })[];
  }[];
}

export function createFakeShareSheet(
  fileSystem: FakeFileSystem,
): FakeShareSheet {
  const shares: FakeShareSheet['shares'] = [];

  return {
    shares,
    async shareFiles(files, title) {
      const copies = files.map(file => ({
        ...file,
        text: fileSystem.readTextFile(file.path),
        sizeBytes: fileSystem.readFile(file.path).sizeBytes,
      }));
      shares.push({ title, files: copies });
    },
    async deleteCopies() {
      shares.length = 0;
    },
  };
}
