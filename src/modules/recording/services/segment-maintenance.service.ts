import { asyncNoop } from 'es-toolkit/function';

import { createSerialQueue } from '../../../core/state/serial-queue';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import {
  listUnhashedSegments,
  saveSha256,
} from '../repositories/segment.repository';

/**
 * Slow work on closed segments, for which neither rotation nor Stop waits. Eviction has its own
 * queue, so that a backlog of hashing cannot let the disk fill.
 */
export interface SegmentMaintenance {
  scheduleEviction(currentTripId: string): void;
  /** Hashes every closed segment that has no SHA-256, so a later call retries a failure. */
  scheduleHashing(): void;
  waitUntilIdle(): Promise<void>;
  /** Abandons hashing, which the next launch resumes, and resolves once eviction has finished. */
  stopMaintenance(): Promise<void>;
}

export function createSegmentMaintenance({
  adapters: { crashReporter, fileSystem },
  database,
  storage,
}: RecordingDependencies): SegmentMaintenance {
  const runEviction = createSerialQueue();
  const runHashing = createSerialQueue();
  let isStopped = false;

  async function hashSegments(): Promise<void> {
    const segments = isStopped ? [] : await listUnhashedSegments(database);
    for (const segment of segments) {
      const sha256 = await fileSystem
        .calculateSha256(segment.localUri)
        .catch(crashReporter.reportError);
      if (isStopped) {
        return;
      }
      if (sha256) {
        await saveSha256(database, segment, sha256);
      }
    }
  }

  return {
    scheduleEviction(currentTripId) {
      runEviction(() => storage.evictSegments(currentTripId)).catch(
        crashReporter.reportError,
      );
    },
    scheduleHashing() {
      runHashing(hashSegments).catch(crashReporter.reportError);
    },
    async waitUntilIdle() {
      await Promise.all([runEviction(asyncNoop), runHashing(asyncNoop)]);
    },
    stopMaintenance() {
      isStopped = true;
      return runEviction(asyncNoop);
    },
  };
}
