import {
  type Database,
  executeBatch,
  type WriteStatement,
} from '../../../core/database/database';

/** Bounds the cost of one retry while a backlog grows. */
const MAX_ENTRIES_PER_BATCH = 100;

/**
 * Writes in order. An entry that fails stays queued for the next flush, unless it violates a
 * constraint: that one can never succeed, and is dropped so that the rest of the trip is stored.
 */
export interface WriteQueue {
  /** Queues `statements` for one transaction and starts a flush. */
  enqueue(...statements: WriteStatement[]): void;
  /** Resolves to whether everything queued has been written. Never rejects. */
  flush(): Promise<boolean>;
  isFailing(): boolean;
}

function isConstraintViolation(error: unknown): boolean {
  return String(error).includes('constraint failed');
}

/** `onError` is called for each dropped entry, and for the first of consecutive failures. */
export function createWriteQueue(
  database: Database,
  onError: (error: unknown) => void,
): WriteQueue {
  const entries: WriteStatement[][] = [];
  let runningFlush: Promise<boolean> | null = null;
  let isFailing = false;

  /** Writes and dequeues up to `entryCount` entries. */
  async function writeEntries(entryCount: number): Promise<void> {
    try {
      await executeBatch(database, entries.slice(0, entryCount).flat());
    } catch (error) {
      if (!isConstraintViolation(error)) {
        throw error;
      }
      if (entryCount > 1) {
        // Halving isolates the entry that violates the constraint.
        return writeEntries(Math.ceil(entryCount / 2));
      }
      onError(error);
    }
    entries.splice(0, entryCount);
  }

  async function runFlush(): Promise<boolean> {
    try {
      while (entries.length > 0) {
        await writeEntries(Math.min(entries.length, MAX_ENTRIES_PER_BATCH));
      }
      isFailing = false;
    } catch (error) {
      if (!isFailing) {
        onError(error);
      }
      isFailing = true;
    }
    runningFlush = null;
    return !isFailing;
  }

  function flush(): Promise<boolean> {
    if (entries.length === 0) {
      return Promise.resolve(true);
    }
    runningFlush ??= runFlush();
    return runningFlush;
  }

  return {
    enqueue(...statements) {
      entries.push(statements);
      flush();
    },
    flush,
    isFailing: () => isFailing,
  };
}
