import { executeBatch } from '../../../core/database/database';
import { createSerialQueue } from '../../../core/state/serial-queue';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import {
  buildSegmentUpdate,
  listUnhashedSegments,
} from '../repositories/segment.repository';

/** Slow work on closed segments. Jobs run one at a time, and neither rotation nor Stop waits for them. */
export interface SegmentMaintenance {
  scheduleEviction(currentTripId: string): void;
  /** Hashes every closed segment that has no SHA-256, so a later call retries a failure. */
  scheduleHashing(): void;
  waitUntilIdle(): Promise<void>;
}

export function createSegmentMaintenance({
  adapters: { crashReporter, fileSystem },
  database,
  storage,
}: RecordingDependencies): SegmentMaintenance {
  const runSerially = createSerialQueue();

  function scheduleJob(job: () => Promise<void>): void {
    runSerially(job).catch(crashReporter.reportError);
  }

  async function hashSegment(id: string, localUri: string): Promise<void> {
    const sha256 = await fileSystem.calculateSha256(localUri);
    await executeBatch(database, [
      buildSegmentUpdate(database, id, { sha256 }),
    ]);
  }

  async function hashSegments(): Promise<void> {
    for (const { id, localUri } of await listUnhashedSegments(database)) {
      await hashSegment(id, localUri).catch(crashReporter.reportError);
    }
  }

  return {
    scheduleEviction: currentTripId =>
      scheduleJob(() => storage.evictSegments(currentTripId)),
    scheduleHashing: () => scheduleJob(hashSegments),
    waitUntilIdle: () => runSerially(() => Promise.resolve()),
  };
}
