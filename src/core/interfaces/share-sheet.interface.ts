export interface SharedFile {
  path: string;
  /** The name that the recipient sees. */
  fileName: string;
  mediaType: string;
}

export interface ShareSheet {
  /** Shares copies of `files`, so the caller may delete them afterwards. Cancelling is not an error. */
  shareFiles(files: SharedFile[], title: string): Promise<void>;
  /** Deletes the copies that were kept for receiving apps to read. */
  deleteCopies(): Promise<void>;
}
