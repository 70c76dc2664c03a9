import type { CameraSession } from '../../../core/interfaces/camera.interface';
import type { Clock } from '../../../core/interfaces/clock.interface';
import { SEGMENT_DURATION_MS } from '../../trips/constants/trip.constant';
import type { SegmentStore } from './segment-store.service';
import {
  createSegmentWriter,
  type SegmentWriter,
} from './segment-writer.service';

interface RotationOptions {
  session: CameraSession;
  segments: SegmentStore;
  clock: Clock;
  /** The rotation cannot continue on this session. */
  onFailure(error: unknown): void;
}

export interface SegmentRotation {
  /** Returns whether the open file has grown since the previous call. */
  pollGrowth(nowMs: number): boolean;
  /** Closes the open segment early. The next one follows as usual. */
  rotateSegment(): void;
  /** Resolves once no recorder runs. The caller then closes the remaining rows. */
  stopRotation(): Promise<void>;
}

/**
 * Records consecutive segments on one session. The next row and recorder are created while the
 * current segment records, and the finished segment is stored after the next has started, so no
 * database or file work lengthens the gap between two files.
 */
export function startSegmentRotation({
  session,
  segments,
  clock,
  onFailure,
}: RotationOptions): SegmentRotation {
  let current: SegmentWriter | null = null;
  let next: SegmentWriter | null = null;
  let isStopped = false;
  let pendingWork: Promise<unknown> = Promise.resolve();

  function trackWork(work: Promise<void>): void {
    const previousWork = pendingWork;
    pendingWork = work.catch(onFailure).then(() => previousWork);
  }

  async function prepareNext(plannedStartMs: number): Promise<void> {
    if (isStopped) {
      return;
    }
    const segment = await segments.createSegment(plannedStartMs);
    const recorder = await session.createRecorder(
      segment.localUri,
      SEGMENT_DURATION_MS / 1_000,
    );
    next = createSegmentWriter(segment, recorder, clock);
    startNextIfReady();
  }

  async function startWriter(writer: SegmentWriter): Promise<void> {
    const previous = current;
    current = writer;
    next = null;
    await writer.startWriting(error => handleFinished(writer, error));

    segments.storeStart(writer.segment);
    await Promise.all([
      previous && segments.closeSegment(previous.segment),
      prepareNext(writer.segment.startedAt + SEGMENT_DURATION_MS),
    ]);
  }

  function startNextIfReady(): void {
    // CameraX throws if a recorder starts while another is active.
    const isCameraFree = current === null || current.segment.isFileClosed;
    if (next && isCameraFree && !isStopped) {
      trackWork(startWriter(next));
    }
  }

  function handleFinished({ segment }: SegmentWriter, error?: Error): void {
    if (isStopped) {
      trackWork(segments.storeLateFinish(segment));
    } else if (error) {
      onFailure(error);
    } else {
      startNextIfReady();
    }
  }

  trackWork(prepareNext(clock.getNowMs()));

  return {
    pollGrowth: nowMs => current?.pollGrowth(nowMs) ?? false,
    rotateSegment() {
      // Recovery relies on the planned start if a kill comes before the actual one is stored.
      if (next) {
        next.segment.startedAt = clock.getNowMs();
        segments.storeStart(next.segment);
      }
      current?.stopWriting();
    },
    async stopRotation() {
      isStopped = true;
      await current?.stopWriting();
      await pendingWork;
    },
  };
}
