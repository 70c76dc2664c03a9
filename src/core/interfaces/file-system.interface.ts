/**
 * Paths are relative to the app's private directory, whose absolute path changes with each iOS
 * update. The other adapters take the same relative paths.
 */
export interface FileSystem {
  /** Creates missing parents too. An existing directory is left as it is. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the direct children, or none if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Resolves to null if `path` does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns lowercase hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  /** Writes UTF-8 into an existing directory. */
  writeTextFile(path: string, content: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}
