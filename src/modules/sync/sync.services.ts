import type { AccountDependencies } from '../../core/account-dependencies';
import type { ReadonlyObservable } from '../../core/state/observable';
import type { AuthServices } from '../auth/auth.services';
import type { LocationServices } from '../locations/locations.services';
import type { PreferenceServices } from '../preferences/preferences.services';
import type { StorageServices } from '../storage/storage.services';
import type { TripServices } from '../trips/trips.services';
import type { VehicleServices } from '../vehicles/vehicles.services';
import type { NamedPendingEntity } from './interfaces/sync.interface';
import { createBackupRepository } from './repositories/backup.repository';
import { installChangeTracking } from './repositories/change-tracking.repository';
import { createPendingChangeRepository } from './repositories/pending-change.repository';
import { createPulledChangeRepository } from './repositories/pulled-change.repository';
import { createSyncApi } from './repositories/sync-api.repository';
import { createBackupService } from './services/backup.service';
import { createDerivedDataService } from './services/derived-data.service';
import { createEntitySender } from './services/entity-sender.service';
import { createPullService } from './services/pull.service';
import { createPushService } from './services/push.service';
import { createRecordSyncService } from './services/record-sync.service';
import { createSegmentUploader } from './services/segment-upload.service';
import { subscribeToSyncEvents } from './services/sync-events.service';
import { clearFailures, type SyncQueueStore } from './store/sync-queue.slice';

export interface SyncServices {
  isSyncing: ReadonlyObservable<boolean>;
  startSync(): void;
  /** Cancels requests for good. Once it resolves, sync issues no further database call. */
  stopSync(): Promise<void>;
  /** Pushes and pulls, and then starts the backup. Never rejects: failures go to the queue. */
  syncNow(): Promise<void>;
  /** Resolves when the backup has finished or cannot continue. */
  backUpSegments(): Promise<void>;
  /** Syncs, including the rejected items that `keys` name. */
  retryItems(keys: string[]): Promise<void>;
  listPendingEntities(): Promise<NamedPendingEntity[]>;
}

interface SyncDependencies extends AccountDependencies {
  locations: LocationServices;
  preferences: PreferenceServices;
  session: Pick<AuthServices['session'], 'state'>;
  storage: StorageServices;
  store: SyncQueueStore;
  trips: TripServices;
  vehicles: VehicleServices;
}

/** Changes are tracked from the moment this resolves, whether or not sync is started. */
export async function createSyncServices(
  base: SyncDependencies,
): Promise<SyncServices> {
  const { api, database, session, sqlDriver, store } = base;
  await installChangeTracking(sqlDriver);

  const abortController = new AbortController();
  const dependencies = {
    ...base,
    signal: abortController.signal,
    syncApi: createSyncApi(api, abortController.signal),
    backups: createBackupRepository(database),
    derivedData: createDerivedDataService(base),
    pendingChanges: createPendingChangeRepository(database),
    pulledChanges: createPulledChangeRepository(database),
  };
  const backup = createBackupService({
    ...dependencies,
    uploadSegment: createSegmentUploader(dependencies),
    onBackedUp: () => recordSync.syncNow(),
  });
  const recordSync = createRecordSyncService({
    ...dependencies,
    pull: createPullService(dependencies),
    push: createPushService({
      ...dependencies,
      sendEntity: createEntitySender(dependencies),
    }),
    onSynced: backup.backUpSegments,
  });
  const subscriptions = [
    // The API client outlives the account, so no request may be sent with the next sign-in's token.
    session.state.subscribe(({ status }) => {
      if (status === 'signedOut') {
        abortController.abort();
      }
    }),
  ];

  return {
    isSyncing: recordSync.isSyncing,
    syncNow: recordSync.syncNow,
    backUpSegments: backup.backUpSegments,
    listPendingEntities: dependencies.pendingChanges.listNamedEntities,

    startSync() {
      subscriptions.push(
        ...subscribeToSyncEvents({ ...base, backup, recordSync }),
      );
      recordSync.syncNow();
    },

    async stopSync() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      abortController.abort();
      await recordSync.waitUntilIdle();
    },

    retryItems(keys) {
      store.dispatch(clearFailures(keys));
      backup.clearRefusals();
      return recordSync.syncNow();
    },
  };
}
