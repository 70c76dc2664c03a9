import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { SharedFile } from '../../../core/interfaces/share-sheet.interface';
import { createId } from '../../../shared/utils/id.util';

interface TextFile {
  fileName: string;
  mediaType: string;
  content: string;
}

/** A temporary directory that exists until its files have been shared. */
export interface StagingDirectory {
  path: string;
  writeTextFile(file: TextFile): Promise<SharedFile>;
}

export interface FileSharing {
  /** Opens the share sheet with the files that `prepareFiles` returns. */
  shareFiles(
    title: string,
    prepareFiles: (directory: StagingDirectory) => Promise<SharedFile[]>,
  ): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes what finished or killed exports left behind. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}

export function createFileSharing(
  {
    crashReporter,
    fileSystem,
    shareSheet,
  }: Pick<Adapters, 'crashReporter' | 'fileSystem' | 'shareSheet'>,
  accountDirectory: string,
): FileSharing {
  const exportDirectory = `${accountDirectory}/exports`;
  const activeNames = new Set<string>();

  async function deleteTemporaryFiles(): Promise<void> {
    try {
      for (const name of await fileSystem.listDirectory(exportDirectory)) {
        if (!activeNames.has(name)) {
          await fileSystem.deletePath(`${exportDirectory}/${name}`);
        }
      }
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  async function createStagingDirectory(
    name: string,
  ): Promise<StagingDirectory> {
    const directoryPath = `${exportDirectory}/${name}`;
    await fileSystem.createDirectory(directoryPath);
    return {
      path: directoryPath,
      async writeTextFile({ fileName, mediaType, content }) {
        const path = `${directoryPath}/${fileName}`;
        await fileSystem.writeTextFile(path, content);
        return { path, fileName, mediaType };
      },
    };
  }

  const shareFiles: FileSharing['shareFiles'] = async (title, prepareFiles) => {
    const name = createId();
    activeNames.add(name);
    try {
      const files = await prepareFiles(await createStagingDirectory(name));
      await shareSheet.shareFiles(files, title);
    } finally {
      activeNames.delete(name);
      await deleteTemporaryFiles();
    }
  };

  return {
    deleteTemporaryFiles,
    shareFiles,
    shareTextFile: file =>
      shareFiles(file.fileName, async directory => [
        await directory.writeTextFile(file),
      ]),
  };
}
