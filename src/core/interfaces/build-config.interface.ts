export interface BuildConfig {
  /** Base URL of the HTTP API, without a trailing slash. */
  apiUrl: string;
  /** Origin of the Socket.IO relay. */
  relayUrl: string;
  appVersion: string;
}
