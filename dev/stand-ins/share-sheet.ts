import { delay } from 'es-toolkit/promise';

import type { ShareSheet } from '../../src/core/interfaces/share-sheet.interface';
import type { FakeFileSystem } from '../../test/fakes/file-system.fake';
import { createFileBlob } from './file-system';

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

export function createDownloadShareSheet(
  fileSystem: FakeFileSystem,
): ShareSheet {
  return {
    async shareFiles(files) {
      for (const { path, fileName, mediaType } of files) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(
          createFileBlob(fileSystem.readFile(path), mediaType),
        );
        link.download = fileName;
        link.click();
        await delay(DOWNLOAD_INTERVAL_MS);
        URL.revokeObjectURL(link.href);
      }
    },
    deleteCopies: async () => {},
  };
}
