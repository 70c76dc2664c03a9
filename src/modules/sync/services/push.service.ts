import { difference, sortBy } from 'es-toolkit/array';

import { type ApiError, toApiError } from '../../../core/api/api-error';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { PreferenceServices } from '../../preferences/preferences.services';
import { MAX_OUTAGE_ERROR_COUNT } from '../constants/sync.constant';
import type {
  PendingEntity,
  QueueIdentity,
  SyncQueueState,
} from '../interfaces/sync.interface';
import type { PendingChangeRepository } from '../repositories/pending-change.repository';
import type { SyncApi } from '../repositories/sync-api.repository';
import {
  clearFailures,
  recordFailure,
  type SyncQueueStore,
} from '../store/sync-queue.slice';
import { getPushStage, mustWaitFor } from '../utils/push-order.util';
import {
  identifyEntity,
  identifySettings,
  isVersionRejected,
} from '../utils/queue-identity.util';
import { isOutageError } from '../utils/retry.util';
import {
  describeFailure,
  reportUnexpectedError,
} from '../utils/sync-error.util';
import type { SendEntity } from './entity-sender.service';

export interface PushService {
  /** Attempts each pending item once, calling `onRequest` before each attempt. Rejects once `signal` is aborted. */
  pushChanges(onRequest: () => void): Promise<{ isRetryNeeded: boolean }>;
}

interface PushDependencies {
  adapters: Pick<Adapters, 'crashReporter'>;
  pendingChanges: PendingChangeRepository;
  preferences: PreferenceServices;
  sendEntity: SendEntity;
  signal: AbortSignal;
  store: SyncQueueStore;
  syncApi: SyncApi;
}

interface PushItem extends QueueIdentity {
  /** Absent for the settings. */
  pending?: PendingEntity;
  sendItem(): Promise<void>;
}

export function createPushService({
  adapters,
  sendEntity,
  pendingChanges,
  preferences,
  signal,
  store,
  syncApi,
}: PushDependencies): PushService {
  function getFailures(): SyncQueueState['failuresByKey'] {
    return store.getState().syncQueue.failuresByKey;
  }

  function isRejected(item: PushItem): boolean {
    return isVersionRejected(item, getFailures());
  }

  function listSettingsItems(): PushItem[] {
    const changes = preferences.getPendingChanges();
    const sendItem = async (): Promise<void> => {
      await syncApi.updateSettings(changes);
      preferences.confirmPushedPreferences(changes);
    };
    const identity = identifySettings(changes);
    return identity ? [{ ...identity, sendItem }] : [];
  }

  async function listEntityItems(): Promise<PushItem[]> {
    // Within a stage, items that keep failing go last, so that they cannot starve the others.
    const pendingEntities = sortBy(await pendingChanges.listPendingEntities(), [
      getPushStage,
      pending => getFailures()[identifyEntity(pending).key]?.attemptCount ?? 0,
    ]);
    return pendingEntities.map(pending => ({
      ...identifyEntity(pending),
      pending,
      sendItem: () => sendEntity(pending),
    }));
  }

  async function attemptItem({
    key,
    version,
    sendItem,
  }: PushItem): Promise<ApiError | null> {
    try {
      await sendItem();
      store.dispatch(clearFailures([key]));
      return null;
    } catch (cause) {
      if (signal.aborted) {
        throw cause;
      }
      reportUnexpectedError(cause, adapters.crashReporter);
      const error = toApiError(cause);
      store.dispatch(
        recordFailure({
          key,
          reason: describeFailure(error),
          rejectedVersion: error.isRetryable ? null : version,
        }),
      );
      return error;
    }
  }

  /** A pulled tombstone removes an entity's markers and leaves its failure behind. */
  function clearObsoleteFailures(items: PushItem[]): void {
    const failedKeys = Object.keys(getFailures());
    store.dispatch(
      clearFailures(
        difference(
          failedKeys,
          items.map(item => item.key),
        ),
      ),
    );
  }

  return {
    async pushChanges(onRequest) {
      const items = [...(await listEntityItems()), ...listSettingsItems()];
      clearObsoleteFailures(items);
      const errors: ApiError[] = [];
      const unsentEntities: (PendingEntity & { isRejected: boolean })[] = [];

      for (const item of items) {
        const { pending } = item;
        const blocker =
          pending &&
          unsentEntities.find(unsent => mustWaitFor(pending, unsent));
        if (!blocker && !isRejected(item)) {
          onRequest();
          const error = await attemptItem(item);
          if (!error) {
            continue;
          }
          errors.push(error);
        }
        if (errors.filter(isOutageError).length >= MAX_OUTAGE_ERROR_COUNT) {
          break;
        }
        if (pending) {
          unsentEntities.push({
            ...pending,
            isRejected: blocker?.isRejected || isRejected(item),
          });
        }
      }
      return { isRetryNeeded: errors.some(error => error.isRetryable) };
    },
  };
}
