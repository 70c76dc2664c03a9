import { getTripDirectory } from '../../../core/files/directories';
import { createId } from '../../../shared/utils/id.util';
import type { TripContext } from '../interfaces/trip-context.interface';
import {
  buildSegmentDelete,
  buildSegmentInsert,
  buildSegmentUpdate,
} from '../repositories/segment.repository';
import { formatSegmentFileName } from '../utils/segment-file-name.util';

/** A segment whose row has `fileStatus` `open`. Its writer keeps the mutable fields current. */
export interface OpenSegment {
  readonly id: string;
  readonly index: number;
  readonly localUri: string;
  /** The planned start, until the recorder has started. */
  startedAt: number;
  durationMs: number;
  recordedBytes: number;
  isFileClosed: boolean;
}

/** The database and file work for the segments of one trip. */
export interface SegmentStore {
  /** Writes the row, and creates the directory for the file. */
  createSegment(plannedStartMs: number): Promise<OpenSegment>;
  storeStart(segment: OpenSegment): void;
  closeSegment(segment: OpenSegment): Promise<void>;
  /** Drops the segments that are empty, or closed and shorter than `minDurationMs`. */
  closeAllSegments(minDurationMs: number): Promise<void>;
}

export function createSegmentStore(
  context: TripContext,
  isStartProtected: (startedAt: number) => boolean,
): SegmentStore {
  const { database, maintenance, trip, writeQueue } = context;
  const { camera, crashReporter, fileSystem } = context.adapters;
  const directory = getTripDirectory(context.accountDirectory, trip.id);
  const openSegments = new Set<OpenSegment>();
  let nextIndex = 0;
  let lastKeptIndex = -1;

  async function createSegment(plannedStartMs: number): Promise<OpenSegment> {
    const { extension, mediaType } = camera.videoFormat;
    const identity = {
      id: createId(),
      index: nextIndex++,
      startedAt: plannedStartMs,
    };
    const localUri = `${directory}/${formatSegmentFileName(identity, extension)}`;
    const segment: OpenSegment = {
      ...identity,
      localUri,
      durationMs: 0,
      recordedBytes: 0,
      isFileClosed: false,
    };
    openSegments.add(segment);
    writeQueue.enqueue(
      buildSegmentInsert(database, {
        ...identity,
        tripId: trip.id,
        localUri,
        mediaType,
        fileStatus: 'open',
      }),
    );
    // Video continues after a failed write: the row stays queued, and the file name can restore it.
    await writeQueue.flush();
    await fileSystem.createDirectory(directory);
    return segment;
  }

  function storeStart({ id, startedAt }: OpenSegment): void {
    writeQueue.enqueue(
      buildSegmentUpdate(database, id, {
        startedAt,
        protected: isStartProtected(startedAt),
      }),
    );
  }

  async function readSizeBytes(segment: OpenSegment): Promise<number> {
    try {
      return (await fileSystem.getFileSize(segment.localUri)) ?? 0;
    } catch (error) {
      crashReporter.reportError(error);
      return segment.recordedBytes;
    }
  }

  async function dropSegment({ id, localUri }: OpenSegment): Promise<void> {
    await fileSystem.deletePath(localUri).catch(crashReporter.reportError);
    writeQueue.enqueue(buildSegmentDelete(database, id));
  }

  async function closeSegment(
    segment: OpenSegment,
    minDurationMs = 0,
  ): Promise<void> {
    if (!openSegments.delete(segment)) {
      return;
    }
    const sizeBytes = await readSizeBytes(segment);
    const { id, durationMs, isFileClosed } = segment;
    if (sizeBytes === 0 || (isFileClosed && durationMs < minDurationMs)) {
      return dropSegment(segment);
    }
    lastKeptIndex = Math.max(lastKeptIndex, segment.index);
    writeQueue.enqueue(
      buildSegmentUpdate(database, id, {
        sizeBytes,
        // A duration of 0 would mean "unknown".
        durationMs: Math.max(1, durationMs),
        fileStatus: isFileClosed ? 'closed' : 'damaged',
      }),
    );
    // Eviction must not run while a write that protects segments is still queued.
    if (await writeQueue.flush()) {
      maintenance.scheduleEviction(trip.id);
      maintenance.scheduleHashing();
    }
  }

  async function closeAllSegments(minDurationMs: number): Promise<void> {
    for (const segment of [...openSegments]) {
      await closeSegment(segment, minDurationMs);
    }
    nextIndex = lastKeptIndex + 1;
  }

  return { createSegment, storeStart, closeSegment, closeAllSegments };
}
