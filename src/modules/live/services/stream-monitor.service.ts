import type { TelemetryEvent } from '../interfaces/relay.interface';
import type {
  ConnectionQuality,
  WatchState,
  WatchStatus,
} from '../interfaces/watch.interface';

const MAX_FRAME_AGE_MS = 2_000;
const MAX_TELEMETRY_AGE_MS = 5_000;
const CLOCK_OFFSET_SAMPLE_COUNT = 15;
const FRAME_RATE_SAMPLE_COUNT = 12;
const MIN_GOOD_FRAMES_PER_SECOND = 8;
const MIN_FAIR_FRAMES_PER_SECOND = 4;

export interface StreamMonitor {
  recordTelemetry(event: TelemetryEvent): void;
  recordFrame(timestampMs: number): void;
  /** Until the next event, nothing received so far counts as current. */
  recordInterruption(): void;
  getState(): WatchState;
}

/** Decides whether what a viewer has received is current. */
export function createStreamMonitor(): StreamMonitor {
  let clockOffsetsMs: number[] = [];
  let frameArrivalsMs: number[] = [];
  let frameSentAtMs: number | null = null;
  let telemetry: (TelemetryEvent & { sentAtMs: number }) | null = null;
  let isInterrupted = false;

  /**
   * The two phones' clocks differ. The smallest recent difference between arrival and timestamp
   * estimates that offset, so an event that was queued on the way keeps its age.
   */
  function convertToLocalTimeMs(timestampMs: number): number {
    return Math.min(Date.now(), timestampMs + Math.min(...clockOffsetsMs));
  }

  function getStatus(isTelemetryCurrent: boolean): WatchStatus {
    if (isTelemetryCurrent && telemetry?.cameraState !== 'on') {
      return telemetry?.cameraState === 'off' ? 'gps_only' : 'camera_paused';
    }
    if (frameSentAtMs === null) {
      return telemetry && !isTelemetryCurrent ? 'reconnecting' : 'connecting';
    }
    return !isInterrupted && Date.now() - frameSentAtMs <= MAX_FRAME_AGE_MS
      ? 'live'
      : 'reconnecting';
  }

  function getConnectionQuality(): ConnectionQuality {
    const intervalCount = frameArrivalsMs.length - 1;
    if (intervalCount < 2) {
      return 'good';
    }
    const durationMs = frameArrivalsMs[intervalCount] - frameArrivalsMs[0];
    const framesPerSecond = (1_000 * intervalCount) / durationMs;
    if (framesPerSecond >= MIN_GOOD_FRAMES_PER_SECOND) {
      return 'good';
    }
    return framesPerSecond >= MIN_FAIR_FRAMES_PER_SECOND ? 'fair' : 'weak';
  }

  return {
    recordTelemetry(event) {
      isInterrupted = false;
      clockOffsetsMs = [
        ...clockOffsetsMs,
        Date.now() - event.timestampMs,
      ].slice(-CLOCK_OFFSET_SAMPLE_COUNT);
      telemetry = {
        ...event,
        sentAtMs: convertToLocalTimeMs(event.timestampMs),
      };
    },
    recordFrame(timestampMs) {
      isInterrupted = false;
      frameSentAtMs = convertToLocalTimeMs(timestampMs);
      frameArrivalsMs = [...frameArrivalsMs, Date.now()]
        .filter(arrivalMs => Date.now() - arrivalMs <= MAX_TELEMETRY_AGE_MS)
        .slice(-FRAME_RATE_SAMPLE_COUNT);
    },
    recordInterruption() {
      isInterrupted = true;
    },
    getState() {
      const currentTelemetry =
        telemetry &&
        !isInterrupted &&
        Date.now() - telemetry.sentAtMs <= MAX_TELEMETRY_AGE_MS
          ? telemetry
          : null;
      const status = getStatus(currentTelemetry !== null);
      const isCurrent = status !== 'connecting' && status !== 'reconnecting';
      const lastSentAtMs = frameSentAtMs ?? telemetry?.sentAtMs;
      return {
        status,
        staleAgeS:
          status === 'reconnecting' && lastSentAtMs !== undefined
            ? Math.ceil((Date.now() - lastSentAtMs) / 1_000)
            : null,
        connectionQuality: isCurrent ? getConnectionQuality() : null,
        speedKmh: currentTelemetry?.speedKmh ?? null,
        isPositionCurrent: typeof currentTelemetry?.lat === 'number',
      };
    },
  };
}
