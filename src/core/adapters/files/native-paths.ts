import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

/** Converts a `FileSystem` path to an absolute one. */
export function resolvePath(relativePath: string): string {
  return `${fs.dirs.DocumentDir}/${relativePath}`;
}

export function resolveCachePath(relativePath: string): string {
  return `${fs.dirs.CacheDir}/${relativePath}`;
}

export async function deleteAbsolutePath(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}
