import { noop } from 'es-toolkit/function';
import { clamp } from 'es-toolkit/math';

import type { SegmentRecorder } from '../../../core/interfaces/camera.interface';
import type { Clock } from '../../../core/interfaces/clock.interface';
import { SEGMENT_DURATION_MS } from '../../trips/constants/trip.constant';
import type { OpenSegment } from './segment-store.service';

/** Encoders write in bursts up to a second apart. A longer interval means that writing has stopped. */
export const MAX_WRITE_INTERVAL_MS = 1_500;
/** A recorder that finishes by itself before this has lost the camera, which Android reports as success. */
const MIN_FULL_DURATION_MS = SEGMENT_DURATION_MS - 5_000;

/** Runs one recorder, and measures its segment's start, duration and size. */
export interface SegmentWriter {
  segment: OpenSegment;
  /** Calls the recorder synchronously, and resolves once it has started. */
  startWriting(onFinished: (error?: Error) => void): Promise<void>;
  /** Resolves once the file is closed, or the start has failed. */
  stopWriting(): Promise<void>;
  /** Returns whether the file has grown since the previous call. */
  pollGrowth(nowMs: number): boolean;
}

export function createSegmentWriter(
  segment: OpenSegment,
  recorder: SegmentRecorder,
  clock: Clock,
): SegmentWriter {
  let startPromise = Promise.resolve();
  let hasStarted = false;
  let isStalled = false;
  let stopRequestedAtMs = Infinity;
  let resolveFinish: () => void = noop;
  const finishPromise = new Promise<void>(resolve => {
    resolveFinish = resolve;
  });

  function extendDuration(nowMs: number): void {
    const endMs = Math.min(nowMs, stopRequestedAtMs);
    segment.durationMs = clamp(
      endMs - segment.startedAt,
      0,
      SEGMENT_DURATION_MS,
    );
  }

  function detectEarlyFinish(nowMs: number): Error | undefined {
    const elapsedMs = nowMs - segment.startedAt;
    return stopRequestedAtMs === Infinity && elapsedMs < MIN_FULL_DURATION_MS
      ? new Error(`Recorder finished unrequested after ${elapsedMs} ms`)
      : undefined;
  }

  return {
    segment,
    async startWriting(onFinished) {
      segment.startedAt = clock.getNowMs();
      startPromise = recorder.startRecording(error => {
        const nowMs = clock.getNowMs();
        // A late callback must not count the time in which nothing was written.
        if (!isStalled) {
          extendDuration(nowMs);
        }
        segment.isFileClosed = true;
        resolveFinish();
        onFinished(error ?? detectEarlyFinish(nowMs));
      });
      await startPromise;
      segment.startedAt = clock.getNowMs();
      hasStarted = true;
    },
    async stopWriting() {
      const isFirstRequest = stopRequestedAtMs === Infinity;
      stopRequestedAtMs = Math.min(stopRequestedAtMs, clock.getNowMs());
      try {
        await startPromise;
      } catch {
        return;
      }
      if (isFirstRequest) {
        // A rejection means that the recorder has finished, and its callback is under way.
        recorder.stopRecording().catch(noop);
      }
      await finishPromise;
    },
    pollGrowth(nowMs) {
      const recordedBytes = hasStarted ? recorder.getRecordedBytes() : 0;
      const hasGrown = recordedBytes > segment.recordedBytes;
      if (hasGrown) {
        segment.recordedBytes = recordedBytes;
        extendDuration(nowMs);
      }
      const lastGrowthMs = segment.startedAt + segment.durationMs;
      isStalled = nowMs - lastGrowthMs > MAX_WRITE_INTERVAL_MS;
      return hasGrown;
    },
  };
}
