const RETRY_DELAYS_MS = [500, 1_000, 2_000, 5_000];
/** A session that ran this long ends a series of failures. */
const STABLE_SESSION_MS = 30_000;
/** A call holds the microphone, and every session with audio fails until it ends. */
const FAILURE_COUNT_TO_SUSPEND_AUDIO = 2;
/** Trying audio again interrupts the video, so it is tried rarely. */
const AUDIO_SUSPENSION_MS = 5 * 60_000;

interface CameraRetry {
  failureCount: number;
  retryAtMs: number;
  audioSuspendedUntilMs: number;
}

export const NO_CAMERA_RETRY: CameraRetry = {
  failureCount: 0,
  retryAtMs: 0,
  audioSuspendedUntilMs: 0,
};

/** Returns when, and whether with audio, to open the camera after a session has failed. */
export function planCameraRetry(
  previous: CameraRetry,
  { startedAtMs, failedAtMs }: { startedAtMs: number; failedAtMs: number },
): CameraRetry {
  const wasStable = failedAtMs - startedAtMs >= STABLE_SESSION_MS;
  const failureCount = wasStable ? 1 : previous.failureCount + 1;
  const delayIndex = Math.min(failureCount, RETRY_DELAYS_MS.length) - 1;
  return {
    failureCount,
    retryAtMs: failedAtMs + RETRY_DELAYS_MS[delayIndex],
    audioSuspendedUntilMs:
      failureCount >= FAILURE_COUNT_TO_SUSPEND_AUDIO
        ? failedAtMs + AUDIO_SUSPENSION_MS
        : 0,
  };
}
