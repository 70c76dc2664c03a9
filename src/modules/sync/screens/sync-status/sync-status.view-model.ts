import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'react-redux';

import { showToast } from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks/use-today.hook';
import { formatRelativeDate } from '../../../../shared/utils/date-format.util';
import { toLocalDate } from '../../../../shared/utils/local-date.util';
import { formatClockTime } from '../../../../shared/utils/time-format.util';
import { usePreferences } from '../../../preferences/hooks/use-preferences.hook';
import {
  type SyncStatusQuery,
  useSyncStatus,
} from '../../hooks/use-sync-status.hook';
import type {
  QueueItem,
  SyncQueueState,
} from '../../interfaces/sync.interface';
import { useSyncServices } from '../../sync.context';

interface SyncStatusViewModel {
  statusQuery: SyncStatusQuery;
  lastSyncLabel: string;
  backupLabel: string;
  /** Syncs everything, including the rejected `items`. */
  retryItems(items: QueueItem[]): void;
  getOpenHandler(item: QueueItem): (() => void) | undefined;
  openStorage(): void;
}

export function useSyncStatusViewModel(): SyncStatusViewModel {
  const navigation = useNavigation();
  const store = useStore<{ syncQueue: SyncQueueState }>();
  const sync = useSyncServices();
  const today = useToday();
  const { isBackupEnabled, backupWifiOnly } = usePreferences();
  const statusQuery = useSyncStatus();
  const lastSyncedAtMs = statusQuery.data?.lastSyncedAtMs ?? null;

  const { mutate: retryItems } = useMutation({
    mutationFn: (items: QueueItem[]) =>
      sync.retryItems(items.map(item => item.key)),
    onSuccess(_result, items) {
      const { backoff, failuresByKey } = store.getState().syncQueue;
      if (backoff || items.some(item => failuresByKey[item.key])) {
        showToast("Couldn't sync. Nothing has been lost.", 'error');
      } else {
        showToast('Synced', 'success');
      }
    },
  });

  function getOpenHandler({
    kind,
    entityId,
  }: QueueItem): (() => void) | undefined {
    if (entityId !== null && kind === 'trip') {
      return () => navigation.navigate('TripDetail', { tripId: entityId });
    }
    if (entityId !== null && kind === 'vehicle') {
      return () => navigation.navigate('VehicleEdit', { vehicleId: entityId });
    }
    return undefined;
  }

  const enabledBackupLabel = backupWifiOnly ? 'Wi-Fi only' : 'On';
  return {
    statusQuery,
    lastSyncLabel:
      lastSyncedAtMs === null
        ? 'Not yet'
        : `${formatRelativeDate(toLocalDate(lastSyncedAtMs), today)}, ${formatClockTime(lastSyncedAtMs)}`,
    backupLabel: isBackupEnabled ? enabledBackupLabel : 'Off',
    retryItems,
    getOpenHandler,
    openStorage: () => navigation.navigate('Storage'),
  };
}
