import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/count-format.util';
import type { QueueItem, SyncStatus } from '../interfaces/sync.interface';

export interface SyncDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  explanation: string;
  /** Null while nothing needs the driver's attention. */
  bannerMessage: string | null;
}

/** "2 trips", "1 change", "2 trips and 1 other change" */
function formatItemCount(items: QueueItem[]): string {
  const tripCount = items.filter(
    item => item.kind === 'trip' && item.entityId !== null,
  ).length;
  const otherCount = items.length - tripCount;
  if (tripCount === 0) {
    return formatCount(otherCount, 'change');
  }
  const trips = formatCount(tripCount, 'trip');
  return otherCount === 0
    ? trips
    : `${trips} and ${formatCount(otherCount, 'other change')}`;
}

/** Names what is delayed: the waiting items, or the first download on a new phone. */
function describeDelayedItems({
  waitingItems,
  lastSyncedAtMs,
}: SyncStatus): string | null {
  if (waitingItems.length > 0) {
    return formatItemCount(waitingItems);
  }
  return lastSyncedAtMs === null ? 'Your account' : null;
}

export function describeSyncStatus(status: SyncStatus): SyncDescription {
  const delayedItems = describeDelayedItems(status);
  if (status.failedItems.length > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: 'Not everything synced',
      explanation:
        "What's listed below is still on this phone. Correct it or try again.",
      bannerMessage: `${formatItemCount(status.failedItems)} couldn't sync`,
    };
  }
  if (status.isOffline) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: "You're offline",
      explanation:
        "Everything is saved on this phone, and syncs when you're back online.",
      bannerMessage:
        delayedItems && `${delayedItems} will sync when you're back online`,
    };
  }
  if (status.isRetryScheduled) {
    return {
      icon: 'time-outline',
      tone: 'warning',
      title: 'Sync is delayed',
      explanation:
        "Clearmile's server isn't responding. Everything is saved on this phone, and sync keeps trying.",
      bannerMessage:
        delayedItems && `${delayedItems} will sync when the server responds`,
    };
  }
  if (delayedItems !== null) {
    return {
      icon: 'sync-outline',
      tone: 'primary',
      title: 'Syncing',
      explanation: 'You can keep using Clearmile meanwhile.',
      bannerMessage:
        status.lastSyncedAtMs === null
          ? 'Syncing your account to this phone'
          : null,
    };
  }
  return {
    icon: 'cloud-done-outline',
    tone: 'success',
    title: 'Everything is synced',
    explanation:
      'Your trips, vehicles and settings are on any phone where you sign in.',
    bannerMessage: null,
  };
}

/** A lowercase phrase for use inside a line: "all trips synced", "2 trips waiting to sync". */
export function summarizeSyncStatus({
  failedItems,
  waitingItems,
  lastSyncedAtMs,
}: SyncStatus): string {
  if (failedItems.length > 0) {
    return `${formatItemCount(failedItems)} couldn't sync`;
  }
  if (waitingItems.length > 0) {
    return `${formatItemCount(waitingItems)} waiting to sync`;
  }
  return lastSyncedAtMs === null ? 'not synced yet' : 'all trips synced';
}
