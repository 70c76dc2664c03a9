import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { CrashReporter } from '../../interfaces/crash-reporter.interface';
import type { FileSystem } from '../../interfaces/file-system.interface';
import { deleteAbsolutePath, resolvePath } from './native-paths';

const { fs, ios } = ReactNativeBlobUtil;

function hasPath(path: string): Promise<boolean> {
  return fs.exists(resolvePath(path));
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
    async writeTextFile(path, content) {
      await fs.writeFile(resolvePath(path), content, 'utf8');
    },
    async copyFile(sourcePath, targetPath) {
      await fs.cp(resolvePath(sourcePath), resolvePath(targetPath));
    },
    deletePath: path => deleteAbsolutePath(resolvePath(path)),
  };
}
