import { getTableName } from 'drizzle-orm';

import type { AccountDependencies } from '../../../core/account-dependencies';
import type { Unsubscribe } from '../../../core/interfaces/subscription.interface';
import type { PreferenceServices } from '../../preferences/preferences.services';
import { SYNCED_TABLES } from '../constants/synced-tables.constant';
import type { BackupService } from './backup.service';
import type { RecordSyncService } from './record-sync.service';

interface SubscriptionDependencies extends Pick<
  AccountDependencies,
  'adapters' | 'tableChanges'
> {
  backup: BackupService;
  preferences: PreferenceServices;
  recordSync: RecordSyncService;
}

const SYNCED_TABLE_NAMES = SYNCED_TABLES.map(({ table }) =>
  getTableName(table),
);

/** Connects the events that start a sync or a backup. */
export function subscribeToSyncEvents({
  adapters: { appLifecycle, network },
  backup,
  preferences,
  recordSync,
  tableChanges,
}: SubscriptionDependencies): Unsubscribe[] {
  function watchPreferences(
    select: () => unknown,
    onChange: () => void,
  ): Unsubscribe {
    let selection = select();
    return preferences.subscribe(() => {
      if (select() !== selection) {
        selection = select();
        onChange();
      }
    });
  }

  function restartBackup(): void {
    backup.clearRefusals();
    backup.backUpSegments();
  }

  return [
    tableChanges.subscribe(tableNames => {
      if (SYNCED_TABLE_NAMES.some(name => tableNames.has(name))) {
        recordSync.schedulePush();
      }
    }),
    network.connectionType.subscribe(recordSync.syncNow),
    // Leaving the foreground also pushes, because Android would suspend a scheduled run.
    appLifecycle.isForeground.subscribe(isForeground =>
      isForeground ? recordSync.syncNow() : recordSync.schedulePush(),
    ),
    watchPreferences(preferences.getPendingChanges, recordSync.schedulePush),
    watchPreferences(
      () => preferences.getPreferences().isBackupEnabled,
      restartBackup,
    ),
    watchPreferences(
      () => preferences.getPreferences().backupWifiOnly,
      restartBackup,
    ),
  ];
}
