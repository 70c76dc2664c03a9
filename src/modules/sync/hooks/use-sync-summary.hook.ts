import { summarizeSyncStatus } from '../utils/sync-description.util';
import { useSyncStatus } from './use-sync-status.hook';

interface SyncSummary {
  pendingCount: number;
  failedCount: number;
  description: string;
}

export function useSyncSummary(): SyncSummary {
  const { data: status } = useSyncStatus();
  return {
    pendingCount: status?.waitingItems.length ?? 0,
    failedCount: status?.failedItems.length ?? 0,
    description: status ? summarizeSyncStatus(status) : 'checking sync',
  };
}
