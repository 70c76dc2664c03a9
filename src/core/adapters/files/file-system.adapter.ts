import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { CrashReporter } from '../../interfaces/crash-reporter.interface';
import type { FileSystem } from '../../interfaces/file-system.interface';
import { deleteAbsolutePath, resolvePath } from './native-paths';

const { fs, ios } = ReactNativeBlobUtil;

const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

function hasPath(path: string): Promise<boolean> {
  return fs.exists(resolvePath(path));
}

/** NSString drops a leading byte order mark, without which Excel misreads a UTF-8 CSV file. */
async function writeTextFile(path: string, content: string): Promise<void> {
  const absolutePath = resolvePath(path);
  if (content.startsWith(BYTE_ORDER_MARK)) {
    await fs.writeFile(absolutePath, BYTE_ORDER_MARK_BASE64, 'base64');
    await fs.appendFile(absolutePath, content.slice(1), 'utf8');
  } else {
    await fs.writeFile(absolutePath, content, 'utf8');
  }
}

export function createFileSystem(crashReporter: CrashReporter): FileSystem {
  if (Platform.OS === 'ios') {
    // Gigabytes of video would otherwise fill the driver's iCloud backup.
    ios
      .excludeFromBackupKey(fs.dirs.DocumentDir)
      .catch(crashReporter.reportError);
  }

  return {
    async createDirectory(path) {
      // mkdir rejects an existing directory.
      if (!(await hasPath(path))) {
        await fs.mkdir(resolvePath(path));
      }
    },
    listDirectory: async path =>
      (await hasPath(path)) ? fs.ls(resolvePath(path)) : [],
    getFileSize: async path =>
      (await hasPath(path)) ? (await fs.stat(resolvePath(path))).size : null,
    calculateSha256: path => fs.hash(resolvePath(path), 'sha256'),
    writeTextFile,
    deletePath: path => deleteAbsolutePath(resolvePath(path)),
  };
}
