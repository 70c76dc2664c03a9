import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { CrashReporter } from '../../interfaces/crash-reporter.interface';
import type {
  SharedFile,
  ShareSheet,
} from '../../interfaces/share-sheet.interface';
import {
  deleteAbsolutePath,
  resolveCachePath,
  resolvePath,
} from './native-paths';

const { fs } = ReactNativeBlobUtil;

// On Android, react-native-share exposes only the cache directory to other apps.
const SHARE_DIRECTORY = resolveCachePath('share');

/** Returns the URL of the copy. */
async function copyToShareDirectory({
  path,
  fileName,
}: SharedFile): Promise<string> {
  const copyPath = `${SHARE_DIRECTORY}/${fileName}`;
  await deleteAbsolutePath(copyPath);
  await fs.cp(resolvePath(path), copyPath);
  return `file://${SHARE_DIRECTORY}/${encodeURIComponent(fileName)}`;
}

export function createShareSheet(crashReporter: CrashReporter): ShareSheet {
  const deleteCopies = (): Promise<void> =>
    deleteAbsolutePath(SHARE_DIRECTORY).catch(crashReporter.reportError);
  deleteCopies();

  return {
    deleteCopies,
    async shareFiles(files, title) {
      try {
        if (!(await fs.exists(SHARE_DIRECTORY))) {
          await fs.mkdir(SHARE_DIRECTORY);
        }
        const urls: string[] = [];
        for (const file of files) {
          urls.push(await copyToShareDirectory(file));
        }
        await Share.open({
          urls,
          title,
          subject: title,
          type: files[0].mediaType,
          failOnCancel: false,
        });
      } catch (error) {
        await deleteCopies();
        throw error;
      }
      // On Android the receiving app reads the copies after the sheet closes, so they stay until the next launch.
      if (Platform.OS === 'ios') {
        await deleteCopies();
      }
    },
  };
}
