import { getTripDirectory } from '../../../core/files/directories';
import { createId } from '../../../shared/utils/id.util';
import { buildSegmentProtectionUpdate } from '../../trips/repositories/segment-protection.repository';
import type { TripContext } from '../interfaces/trip-context.interface';
import {
  buildSegmentDelete,
  buildSegmentInsert,
  buildSegmentUpdate,
} from '../repositories/segment.repository';
import { estimateDurationMs } from '../utils/segment-duration.util';
import { formatSegmentFileName } from '../utils/segment-file-name.util';
import { waitWithTimeout } from '../utils/timeout.util';

const FILE_SIZE_TIMEOUT_MS = 5_000;
const ROW_WRITE_TIMEOUT_MS = 2_000;

/** A segment whose row has `fileStatus` `open`. Its writer keeps the mutable fields current. */
export interface OpenSegment {
  readonly id: string;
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
  /** If `segment` was stored as damaged, stores it again: finishing changes its size and hash. */
  storeLateFinish(segment: OpenSegment): Promise<void>;
  /** Drops the segments that are empty, or closed and shorter than `minDurationMs`. */
  closeAllSegments(minDurationMs: number): Promise<void>;
}

export function createSegmentStore(context: TripContext): SegmentStore {
  const { database, maintenance, trip, writeQueue } = context;
  const { camera, clock, crashReporter, fileSystem } = context.adapters;
  const directory = getTripDirectory(context.accountDirectory, trip.id);
  const openSegments = new Set<OpenSegment>();
  const damagedSegments = new Set<OpenSegment>();
  let nextIndex = 0;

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
    // Video continues after a failed or slow write: the row stays queued, and the file name can restore it.
    await waitWithTimeout(writeQueue.flush(), {
      clock,
      timeoutMs: ROW_WRITE_TIMEOUT_MS,
      name: 'writeQueue.flush',
    }).catch(crashReporter.reportError);
    await fileSystem.createDirectory(directory);
    return segment;
  }

  function storeStart({ id, startedAt }: OpenSegment): void {
    writeQueue.enqueue(
      buildSegmentUpdate(database, id, { startedAt }),
      buildSegmentProtectionUpdate(database, id),
    );
  }

  /** Resolves to null if the size cannot be read, and to 0 for a missing file. */
  async function readSizeBytes(localUri: string): Promise<number | null> {
    try {
      const sizeBytes = await waitWithTimeout(
        fileSystem.getFileSize(localUri),
        { clock, timeoutMs: FILE_SIZE_TIMEOUT_MS, name: 'getFileSize' },
      );
      return sizeBytes ?? 0;
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  /** Eviction must not run while a write that protects segments is still queued. */
  async function scheduleMaintenance(): Promise<void> {
    if (await writeQueue.flush()) {
      maintenance.scheduleEviction(trip.id);
      maintenance.scheduleHashing();
    }
  }

  async function storeEnd(
    segment: OpenSegment,
    minDurationMs: number,
  ): Promise<void> {
    const { id, durationMs, isFileClosed, localUri } = segment;
    const measuredBytes = await readSizeBytes(localUri);
    if (segment.isFileClosed !== isFileClosed) {
      return storeEnd(segment, minDurationMs);
    }
    const sizeBytes = measuredBytes ?? segment.recordedBytes;
    // `durationMs` is too low if the recorder reported no progress, or stopped late.
    const estimatedMs = estimateDurationMs(sizeBytes, trip.quality);
    const isTooShort =
      isFileClosed && Math.max(durationMs, estimatedMs) < minDurationMs;

    if (sizeBytes === 0 || isTooShort) {
      // The next launch reconciles a file that remains.
      if (measuredBytes !== null) {
        fileSystem.deletePath(localUri).catch(crashReporter.reportError);
      }
      writeQueue.enqueue(buildSegmentDelete(database, id));
      return;
    }
    if (!isFileClosed) {
      damagedSegments.add(segment);
    }
    writeQueue.enqueue(
      buildSegmentUpdate(database, id, {
        sizeBytes,
        durationMs: durationMs || estimatedMs,
        fileStatus: isFileClosed ? 'closed' : 'damaged',
        sha256: null,
      }),
    );
    // Not awaited: a camera restart must not wait for the database.
    scheduleMaintenance();
  }

  async function closeSegment(
    segment: OpenSegment,
    minDurationMs = 0,
  ): Promise<void> {
    if (openSegments.delete(segment)) {
      await storeEnd(segment, minDurationMs);
    }
  }

  async function storeLateFinish(segment: OpenSegment): Promise<void> {
    if (damagedSegments.delete(segment)) {
      await storeEnd(segment, 0);
    }
  }

  async function closeAllSegments(minDurationMs: number): Promise<void> {
    for (const segment of [...openSegments]) {
      await closeSegment(segment, minDurationMs);
    }
  }

  return {
    createSegment,
    storeStart,
    closeSegment,
    storeLateFinish,
    closeAllSegments,
  };
}
