import { buildTriggerDrops } from '../../../core/database/migrate';
import type { SqlDriver } from '../../../core/interfaces/sqlite.interface';
import { SYNCED_TABLES } from '../constants/synced-tables.constant';
import { buildChangeTriggers } from '../utils/change-triggers.util';

/** Replaces the triggers, so that they always match this release's declaration. */
export async function installChangeTracking(
  sqlDriver: SqlDriver,
): Promise<void> {
  const statements = [
    'insert or ignore into sync_state (id) values (1)',
    ...(await buildTriggerDrops(sqlDriver)),
    ...SYNCED_TABLES.flatMap(buildChangeTriggers),
  ];
  await sqlDriver.executeBatch(statements.map(sql => ({ sql, params: [] })));
}
