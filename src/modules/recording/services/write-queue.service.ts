import {
  type Database,
  executeBatch,
  type WriteStatement,
} from '../../../core/database/database';

/** Bounds the cost of one retry while a backlog grows. */
const MAX_ENTRIES_PER_BATCH = 100;

/** Writes in order. A write that fails stays queued, and is retried by the next flush. */
export interface WriteQueue {
  /** Queues `statements` for one transaction and starts a flush. */
  enqueue(...statements: WriteStatement[]): void;
  /** Resolves to whether everything queued has been written. Never rejects. */
  flush(): Promise<boolean>;
  isFailing(): boolean;
}

/** `onError` is called for the first of consecutive failures. */
export function createWriteQueue(
  database: Database,
  onError: (error: unknown) => void,
): WriteQueue {
  const entries: WriteStatement[][] = [];
  let runningFlush: Promise<boolean> | null = null;
  let isFailing = false;

  async function writeEntries(): Promise<boolean> {
    try {
      while (entries.length > 0) {
        const batch = entries.slice(0, MAX_ENTRIES_PER_BATCH);
        await executeBatch(database, batch.flat());
        entries.splice(0, batch.length);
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
    runningFlush ??= writeEntries();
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
