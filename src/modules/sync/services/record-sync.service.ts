import type { Adapters } from '../../../core/interfaces/adapters.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../../core/state/observable';
import {
  setBackoff,
  setLastSyncedAtMs,
  type SyncQueueStore,
} from '../store/sync-queue.slice';
import { calculateRetryDelayMs } from '../utils/retry.util';
import { reportUnexpectedError } from '../utils/sync-error.util';
import type { PullService } from './pull.service';
import type { PushService } from './push.service';
import { createTaskRunner } from './task-runner.service';

/** Decides when to push and pull. A run is one push followed by one pull. */
export interface RecordSyncService {
  /** True while a run is sending requests. */
  isSyncing: ReadonlyObservable<boolean>;
  /** Ends any backoff, then pushes and pulls. */
  syncNow(): Promise<void>;
  /** Pushes shortly, or when the backoff ends. Sends no request unless something is pending. */
  schedulePush(): void;
  waitUntilIdle(): Promise<void>;
}

interface RecordSyncDependencies {
  adapters: Pick<Adapters, 'appLifecycle' | 'crashReporter' | 'network'>;
  pull: PullService;
  push: PushService;
  signal: AbortSignal;
  store: SyncQueueStore;
  /** Called after each completed pull. */
  onSynced(): void;
}

/** Lets the writes of one action share a run, and the screen that follows it render first. */
const PUSH_DELAY_MS = 1000;

export function createRecordSyncService({
  adapters,
  pull,
  push,
  signal,
  store,
  onSynced,
}: RecordSyncDependencies): RecordSyncService {
  const isSyncing = createObservable(false);
  const runner = createTaskRunner(
    runSync,
    signal,
    adapters.crashReporter.reportError,
  );
  let isPullNeeded = false;

  function extendBackoff(): void {
    const failedRunCount =
      (store.getState().syncQueue.backoff?.failedRunCount ?? 0) + 1;
    const delayMs = calculateRetryDelayMs(failedRunCount);
    store.dispatch(
      setBackoff({ failedRunCount, nextRunAtMs: Date.now() + delayMs }),
    );
    runner.scheduleRun(delayMs);
  }

  async function pushAndPull(): Promise<{ isRetryNeeded: boolean }> {
    const result = await push.pushChanges(() => {
      isSyncing.setValue(true);
      isPullNeeded = true;
    });
    if (isPullNeeded) {
      isPullNeeded = false;
      isSyncing.setValue(true);
      await pull.pullChanges();
      store.dispatch(setLastSyncedAtMs(Date.now()));
      onSynced();
    }
    return result;
  }

  async function runSync(): Promise<void> {
    if (adapters.network.connectionType.getValue() === 'offline') {
      return;
    }
    try {
      const { isRetryNeeded } = await pushAndPull();
      if (isRetryNeeded) {
        extendBackoff();
      } else {
        store.dispatch(setBackoff(null));
      }
    } catch (error) {
      if (!signal.aborted) {
        reportUnexpectedError(error, adapters.crashReporter);
        isPullNeeded = true;
        extendBackoff();
      }
    } finally {
      isSyncing.setValue(false);
    }
  }

  return {
    isSyncing,
    waitUntilIdle: runner.waitUntilIdle,

    syncNow() {
      isPullNeeded = true;
      store.dispatch(setBackoff(null));
      return runner.requestRun();
    },

    schedulePush() {
      const { backoff } = store.getState().syncQueue;
      if (backoff && Date.now() < backoff.nextRunAtMs) {
        return;
      }
      // Android suspends timers in the background, where an idle trip ends.
      if (adapters.appLifecycle.isForeground.getValue()) {
        runner.scheduleRun(PUSH_DELAY_MS);
      } else {
        runner.requestRun();
      }
    },
  };
}
