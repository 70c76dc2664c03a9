import type { Trip } from '../../../core/database/schema';
import type {
  AudioStatus,
  TripStatus,
  VideoPauseReason,
  VideoStatus,
} from '../interfaces/recording.interface';
import type { TripContext } from '../interfaces/trip-context.interface';
import { buildUnfinishedTripUpdate } from '../repositories/trip.repository';
import { NO_CAMERA_RETRY, planCameraRetry } from '../utils/camera-retry.util';
import type { SegmentStore } from './segment-store.service';
import { MAX_WRITE_INTERVAL_MS } from './segment-writer.service';
import { startVideoCapture, type VideoCapture } from './video-capture.service';

/** Long enough for a slow camera start, or a recorder that calls back 5 s late. */
const STALL_TIMEOUT_MS = 8_000;
const MIN_FINAL_SEGMENT_DURATION_MS = 1_000;

interface VideoConditions {
  nowMs: number;
  pauseReason: VideoPauseReason | null;
  hasMicrophonePermission: boolean;
  /** Autofocus has settled on the road, and would later hunt for rain on the windscreen. */
  isMoving: boolean;
}

type CameraState =
  | { name: 'closed' }
  | { name: 'open'; capture: VideoCapture }
  | { name: 'closing'; completion: Promise<void> };

/** Keeps the camera recording whenever the conditions allow it. */
interface VideoSupervisor {
  /** Opens, closes or restarts the camera as needed. Not to be called after `stopVideo`. */
  superviseVideo(
    conditions: VideoConditions,
  ): Pick<TripStatus, 'video' | 'audio'>;
  rotateSegment(): void;
  /** Resolves once the last segment is stored or queued. Never rejects. */
  stopVideo(): Promise<void>;
}

/** `onChange` asks for a `superviseVideo` call ahead of the next tick. */
export function createVideoSupervisor(
  context: TripContext,
  { segments, onChange }: { segments: SegmentStore; onChange(): void },
): VideoSupervisor {
  const { adapters, database, trip, writeQueue } = context;
  let state: CameraState = { name: 'closed' };
  let retry = NO_CAMERA_RETRY;
  let unreportedError: unknown = null;
  let storedReason: Trip['missingVideoReason'] = null;

  function storeMissingVideoReason(reason: Trip['missingVideoReason']): void {
    if (reason !== storedReason) {
      storedReason = reason;
      writeQueue.enqueue(
        buildUnfinishedTripUpdate(database, trip.id, {
          missingVideoReason: reason,
        }),
      );
    }
  }

  function openCamera(isAudioEnabled: boolean): void {
    // Reported only now, because the camera also fails just before the app reaches the background.
    if (unreportedError) {
      adapters.crashReporter.reportError(unreportedError);
      unreportedError = null;
      storeMissingVideoReason('camera_failed');
    }
    const capture = startVideoCapture(context, {
      segments,
      isAudioEnabled,
      onFailure(error) {
        handleFailure(capture, error);
        onChange();
      },
    });
    state = { name: 'open', capture };
  }

  function closeCamera(capture: VideoCapture, minSegmentDurationMs = 0): void {
    const completion = capture.stopCapture(minSegmentDurationMs).then(() => {
      state = { name: 'closed' };
      onChange();
    });
    state = { name: 'closing', completion };
  }

  function handleFailure(capture: VideoCapture, error: unknown): void {
    retry = planCameraRetry(retry, {
      startedAtMs: capture.startedAtMs,
      failedAtMs: adapters.clock.getNowMs(),
    });
    unreportedError = retry.failureCount === 1 ? error : null;
    closeCamera(capture);
  }

  function pauseVideo(reason: VideoPauseReason): VideoStatus {
    retry = NO_CAMERA_RETRY;
    unreportedError = null;
    if (state.name === 'open') {
      closeCamera(state.capture);
    }
    if (reason === 'camera_denied' || reason === 'low_disk') {
      storeMissingVideoReason(reason);
    }
    return reason;
  }

  function runVideo(nowMs: number, isAudioEnabled: boolean): VideoStatus {
    if (state.name === 'closed' && nowMs >= retry.retryAtMs) {
      openCamera(isAudioEnabled);
    }
    const pendingStatus = retry.failureCount > 0 ? 'restarting' : 'starting';
    if (state.name !== 'open') {
      return pendingStatus;
    }

    const { capture } = state;
    if (capture.isAudioEnabled !== isAudioEnabled) {
      closeCamera(capture);
      return pendingStatus;
    }
    const lastWriteMs = capture.pollLastWriteMs(nowMs);
    const stalledMs = nowMs - (lastWriteMs ?? capture.startedAtMs);
    if (stalledMs >= STALL_TIMEOUT_MS) {
      handleFailure(capture, new Error(`No video written for ${stalledMs} ms`));
      return 'restarting';
    }
    if (lastWriteMs === null) {
      return pendingStatus;
    }
    return stalledMs <= MAX_WRITE_INTERVAL_MS ? 'writing' : 'restarting';
  }

  function selectAudioStatus(conditions: VideoConditions): AudioStatus {
    if (!trip.isAudioEnabled) {
      return 'off';
    }
    const isSuspended = conditions.nowMs < retry.audioSuspendedUntilMs;
    return conditions.hasMicrophonePermission && !isSuspended
      ? 'on'
      : 'unavailable';
  }

  return {
    superviseVideo(conditions) {
      const audio = selectAudioStatus(conditions);
      const video = conditions.pauseReason
        ? pauseVideo(conditions.pauseReason)
        : runVideo(conditions.nowMs, audio === 'on');
      if (conditions.isMoving && video === 'writing' && state.name === 'open') {
        state.capture.lockFocus();
      }
      return { video, audio };
    },
    rotateSegment() {
      if (state.name === 'open') {
        state.capture.rotateSegment();
      }
    },
    async stopVideo() {
      if (state.name === 'open') {
        closeCamera(state.capture, MIN_FINAL_SEGMENT_DURATION_MS);
      }
      if (state.name === 'closing') {
        await state.completion;
      }
    },
  };
}
