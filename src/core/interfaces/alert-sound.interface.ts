export interface AlertSound {
  /** Plays a short tone without interrupting other apps' audio or the recording. */
  playAlert(): void;
}
