import type {
  EncodedFrame,
  FrameEncoder,
} from '../../../core/interfaces/camera.interface';
import type { FrameProfile } from '../constants/stream.constant';
import type { RelaySocket } from '../interfaces/relay.interface';
import type { ProfileSelector } from './profile-selector.service';

const MAX_OUTSTANDING_FRAMES = 3;
const ENCODE_TIMEOUT_MS = 1_000;

export interface FrameSender {
  /** Sends frames from `encoder`. With null, nothing is encoded or sent. */
  setEncoder(encoder: FrameEncoder | null): void;
}

/** Encodes a frame only when `socket` can take it, so frames never queue on a slow link. */
export function createFrameSender(
  socket: RelaySocket,
  profileSelector: ProfileSelector,
  onFrameSent: (byteCount: number) => void,
): FrameSender {
  let encoder: FrameEncoder | null = null;
  let outstandingCount = 0;
  let isWaitingForWindow = false;
  let requestId = 0;
  let nextRequestAtMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRequest(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(requestFrame, delayMs);
  }

  function sendFrame(frame: EncodedFrame, profile: FrameProfile): void {
    const { jpeg, width, height } = frame;
    const timestampMs = Date.now();
    outstandingCount += 1;
    onFrameSent(jpeg.byteLength);
    socket.emit('frame', { jpeg, width, height, timestampMs }, ({ error }) => {
      outstandingCount -= 1;
      // The relay rejects frames over its size or rate limit, which a lower profile also fixes.
      const roundTripMs = error === null ? Date.now() - timestampMs : Infinity;
      profileSelector.recordRoundTrip(profile, roundTripMs);
      if (isWaitingForWindow) {
        requestFrame();
      }
    });
  }

  function requestFrame(): void {
    clearTimeout(timer);
    requestId += 1;
    isWaitingForWindow = outstandingCount >= MAX_OUTSTANDING_FRAMES;
    if (encoder === null || isWaitingForWindow) {
      return;
    }

    const startedRequestId = requestId;
    const profile = profileSelector.getProfile();
    const { longEdgePx, quality, framesPerSecond } = profile;
    const intervalMs = 1_000 / framesPerSecond;
    // Counting from the previous deadline keeps late timers from lowering the frame rate.
    const isOnSchedule = Math.abs(Date.now() - nextRequestAtMs) < intervalMs;
    nextRequestAtMs =
      (isOnSchedule ? nextRequestAtMs : Date.now()) + intervalMs;

    scheduleRequest(ENCODE_TIMEOUT_MS);
    encoder.requestFrame({ longEdgePx, quality }, frame => {
      if (startedRequestId === requestId) {
        scheduleRequest(Math.max(0, nextRequestAtMs - Date.now()));
        sendFrame(frame, profile);
      }
    });
  }

  return {
    setEncoder(nextEncoder) {
      if (nextEncoder !== encoder) {
        encoder = nextEncoder;
        requestFrame();
      }
    },
  };
}
