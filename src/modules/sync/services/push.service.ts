import { difference, sortBy } from 'es-toolkit/array';

import { type ApiError, toApiError } from '../../../core/api/api-error';
import type { Database } from '../../../core/database/database';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { PreferenceServices } from '../../preferences/preferences.services';
import {
  MAX_OUTAGE_ERROR_COUNT,
  SETTINGS_KEY,
} from '../constants/sync.constant';
import type { PendingEntity, PushFailure } from '../interfaces/sync.interface';
import type { PendingChangeRepository } from '../repositories/pending-change.repository';
import type { SyncApi } from '../repositories/sync-api.repository';
import { readUpload } from '../repositories/upload.repository';
import {
  clearFailures,
  recordFailure,
  type SyncQueueStore,
} from '../store/sync-queue.slice';
import {
  getPushStage,
  getQueueKey,
  mustWaitFor,
} from '../utils/push-order.util';
import { isOutageError } from '../utils/retry.util';
import { classifyError, describeFailure } from '../utils/sync-error.util';

export interface PushService {
  /** Sends each pending item once. Resolves to whether any has to be retried later. */
  pushChanges(onRequest: () => void): Promise<{ isRetryNeeded: boolean }>;
}

interface PushDependencies {
  adapters: Pick<Adapters, 'crashReporter'>;
  database: Database;
  pendingChanges: PendingChangeRepository;
  preferences: PreferenceServices;
  store: SyncQueueStore;
  syncApi: SyncApi;
}

interface PushItem {
  key: string;
  /** Changes with each edit, so that a rejected item is sent again once it has been corrected. */
  version: string;
  /** Absent for the settings. */
  pending?: PendingEntity;
  send(): Promise<void>;
}

export function createPushService({
  adapters,
  database,
  pendingChanges,
  preferences,
  store,
  syncApi,
}: PushDependencies): PushService {
  function findFailure(key: string): PushFailure | undefined {
    return store.getState().syncQueue.failuresByKey[key];
  }

  function isRejected({ key, version }: PushItem): boolean {
    return findFailure(key)?.rejectedVersion === version;
  }

  async function sendEntity(pending: PendingEntity): Promise<void> {
    const upload = pending.isDeleted
      ? null
      : await readUpload(
          database,
          pending,
          await pendingChanges.listMarkers(pending),
        );
    await (upload
      ? syncApi.uploadEntity(pending, upload)
      : syncApi.deleteEntity(pending));
    await pendingChanges.clearMarkers(pending);
  }

  /** A server restored from a backup can lack records that it once confirmed. They are sent whole. */
  async function sendEntityOrRecreate(pending: PendingEntity): Promise<void> {
    try {
      await sendEntity(pending);
    } catch (error) {
      if (
        !['incomplete_record', 'vehicle_not_found'].includes(
          toApiError(error).code,
        )
      ) {
        throw error;
      }
      if (pending.vehicleId !== null) {
        await sendEntity({
          entity: 'vehicle',
          entityId: pending.vehicleId,
          isNew: true,
          isDeleted: false,
          lastSequence: 0,
          vehicleId: null,
        });
      }
      await sendEntity({ ...pending, isNew: true });
    }
  }

  function listSettingsItems(): PushItem[] {
    const changes = preferences.getPendingChanges();
    const send = async (): Promise<void> => {
      await syncApi.updateSettings(changes);
      preferences.confirmPushedPreferences(changes);
    };
    return Object.keys(changes).length > 0
      ? [{ key: SETTINGS_KEY, version: JSON.stringify(changes), send }]
      : [];
  }

  async function listEntityItems(): Promise<PushItem[]> {
    // Within a stage, items that keep failing go last, so that they cannot starve the others.
    const pendingEntities = sortBy(await pendingChanges.listPendingEntities(), [
      getPushStage,
      pending => findFailure(getQueueKey(pending))?.attemptCount ?? 0,
    ]);
    return pendingEntities.map(pending => ({
      key: getQueueKey(pending),
      version: String(pending.lastSequence),
      pending,
      send: () => sendEntityOrRecreate(pending),
    }));
  }

  async function attemptItem({
    key,
    version,
    send,
  }: PushItem): Promise<ApiError | null> {
    try {
      await send();
      store.dispatch(clearFailures([key]));
      return null;
    } catch (cause) {
      const error = classifyError(cause, adapters.crashReporter);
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
    const failedKeys = Object.keys(store.getState().syncQueue.failuresByKey);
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
        const isWaiting =
          pending &&
          unsentEntities.some(unsent => mustWaitFor(pending, unsent));
        if (!isWaiting && !isRejected(item)) {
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
          unsentEntities.push({ ...pending, isRejected: isRejected(item) });
        }
      }
      return { isRetryNeeded: errors.some(error => error.isRetryable) };
    },
  };
}
