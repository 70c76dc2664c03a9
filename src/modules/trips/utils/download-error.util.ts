/** A part of a trip could not be fetched from the server. Unlike other errors, it is expected. */
export class DownloadError extends Error {
  readonly resource: 'segment' | 'track';

  constructor(resource: 'segment' | 'track', id: string, cause: unknown) {
    super(`Download of ${resource} ${id} failed: ${String(cause)}`);
    this.resource = resource;
  }
}
