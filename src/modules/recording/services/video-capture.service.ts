import type { CameraSession } from '../../../core/interfaces/camera.interface';
import { VIDEO_BITS_PER_SECOND } from '../../storage/constants/storage.constant';
import type { TripContext } from '../interfaces/trip-context.interface';
import { waitWithTimeout } from '../utils/timeout.util';
import {
  type SegmentRotation,
  startSegmentRotation,
} from './segment-rotation.service';
import type { SegmentStore } from './segment-store.service';

/** Long enough for a recorder that calls back 5 s late. */
const STOP_TIMEOUT_MS = 7_000;
/** Long enough for a pending `openSession`: on Android a late close also ends the next session. */
const CLOSE_TIMEOUT_MS = 10_000;

interface CaptureOptions {
  segments: SegmentStore;
  isAudioEnabled: boolean;
  /** Not called after `stopCapture`. */
  onFailure(error: unknown): void;
}

/** One camera session, from its opening to its last stored segment. */
export interface VideoCapture {
  readonly startedAtMs: number;
  readonly isAudioEnabled: boolean;
  /** Returns when a file last grew, or null if none has yet. */
  pollLastWriteMs(nowMs: number): number | null;
  rotateSegment(): void;
  /** Has an effect once per session. */
  lockFocus(): void;
  /** Resolves in bounded time even if the camera hangs. Never rejects. */
  stopCapture(minSegmentDurationMs: number): Promise<void>;
}

export function startVideoCapture(
  { adapters: { camera, clock, crashReporter }, live, trip }: TripContext,
  { segments, isAudioEnabled, onFailure }: CaptureOptions,
): VideoCapture {
  let running: { session: CameraSession; rotation: SegmentRotation } | null =
    null;
  let lastWriteMs: number | null = null;
  let isFocusLocked = false;
  let isStopped = false;

  function handleFailure(error: unknown): void {
    if (!isStopped) {
      onFailure(error);
    }
  }

  async function openSession(): Promise<CameraSession> {
    const session = await camera.openSession({
      quality: trip.quality,
      bitsPerSecond: VIDEO_BITS_PER_SECOND[trip.quality],
      isAudioEnabled,
      onUnavailable: handleFailure,
    });
    if (!isStopped) {
      const rotation = startSegmentRotation({
        session,
        segments,
        clock,
        onFailure: handleFailure,
      });
      running = { session, rotation };
      live.broadcast.setFrameEncoder(session.frameEncoder);
    }
    return session;
  }

  const opening = openSession().catch(handleFailure);

  async function closeSession(): Promise<void> {
    const session = await opening;
    await session?.closeSession();
  }

  return {
    startedAtMs: clock.getNowMs(),
    isAudioEnabled,
    pollLastWriteMs(nowMs) {
      if (running?.rotation.pollGrowth(nowMs)) {
        lastWriteMs = nowMs;
      }
      return lastWriteMs;
    },
    rotateSegment: () => running?.rotation.rotateSegment(),
    lockFocus() {
      if (running && !isFocusLocked) {
        isFocusLocked = true;
        running.session.lockFocus().catch(crashReporter.reportError);
      }
    },
    async stopCapture(minSegmentDurationMs) {
      isStopped = true;
      if (running) {
        live.broadcast.setFrameEncoder(null);
        await waitWithTimeout(running.rotation.stopRotation(), {
          clock,
          timeoutMs: STOP_TIMEOUT_MS,
          name: 'stopRotation',
        }).catch(crashReporter.reportError);
      }
      await waitWithTimeout(closeSession(), {
        clock,
        timeoutMs: CLOSE_TIMEOUT_MS,
        name: 'closeSession',
      }).catch(crashReporter.reportError);
      await segments.closeAllSegments(minSegmentDurationMs);
    },
  };
}
