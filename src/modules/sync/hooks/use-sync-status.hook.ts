import { partition } from 'es-toolkit/array';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../../core/adapters.context';
import { pendingChanges } from '../../../core/database/schema';
import { useDatabaseQuery } from '../../../core/database/use-database-query.hook';
import { useObservable } from '../../../core/state/use-observable.hook';
import { useToday } from '../../../shared/hooks/use-today.hook';
import type { PreferencesState } from '../../preferences/interfaces/preferences.interface';
import { SYNCED_TABLES } from '../constants/synced-tables.constant';
import type { SyncQueueState, SyncStatus } from '../interfaces/sync.interface';
import { useSyncServices } from '../sync.context';
import { buildQueueItems } from '../utils/queue-items.util';

export interface SyncStatusQuery {
  data: SyncStatus | undefined;
  isError: boolean;
  refetch(): unknown;
}

// A write made by a trigger is not announced, so the tables that fire the triggers are watched too.
const WATCHED_TABLES = [
  pendingChanges,
  ...SYNCED_TABLES.map(({ table }) => table),
];

export function useSyncStatus(): SyncStatusQuery {
  const sync = useSyncServices();
  const today = useToday();
  const isSyncing = useObservable(sync.isSyncing);
  const connectionType = useObservable(useAdapters().network.connectionType);
  const { backoff, failuresByKey, lastSyncedAtMs } = useSelector(
    (state: { syncQueue: SyncQueueState }) => state.syncQueue,
  );
  const pendingSettings = useSelector(
    (state: { preferences: PreferencesState }) =>
      state.preferences.pendingChanges,
  );
  const {
    data: entities,
    isError,
    refetch,
  } = useDatabaseQuery({
    queryKey: ['sync', 'pending-entities'],
    tables: WATCHED_TABLES,
    queryFn: sync.listPendingEntities,
  });
  if (!entities) {
    return { data: undefined, isError, refetch };
  }

  const [failedItems, waitingItems] = partition(
    buildQueueItems({ entities, pendingSettings, failuresByKey, today }),
    item => item.isRejected,
  );
  const data = {
    failedItems,
    waitingItems,
    isOffline: connectionType === 'offline',
    isRetryScheduled: backoff !== null,
    isSyncing,
    lastSyncedAtMs,
  };
  return { data, isError, refetch };
}
