export interface HttpRequestTarget {
  url: string;
  headers: Record<string, string>;
}

export interface FileRange {
  path: string;
  startByte: number;
  /** Exclusive. */
  endByte: number;
}

/** Moves files without loading them into JavaScript. Calls reject only when no response arrives. */
export interface FileTransfer {
  /** Sends the range as the body of a PUT. iOS holds the range in memory, so keep it near 4 MiB. */
  uploadRange(
    range: FileRange,
    target: HttpRequestTarget,
  ): Promise<{ status: number; body: string }>;
  /** Writes the response body to `path`, whatever the status. */
  downloadFile(
    source: HttpRequestTarget,
    path: string,
  ): Promise<{ status: number }>;
}
