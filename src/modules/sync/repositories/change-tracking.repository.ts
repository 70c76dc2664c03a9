import { isEqual } from 'es-toolkit/predicate';

import { buildTriggerDrops } from '../../../core/database/migrate';
import type { SqlDriver } from '../../../core/interfaces/sqlite.interface';
import { SYNCED_TABLES } from '../constants/synced-tables.constant';
import { buildChangeTriggers } from '../utils/change-triggers.util';

/** Replaces the triggers unless they match this release's declaration. */
export async function installChangeTracking(
  sqlDriver: SqlDriver,
): Promise<void> {
  const triggers = SYNCED_TABLES.flatMap(buildChangeTriggers);
  const installedTriggers = await sqlDriver.executeQuery({
    sql: "select sql from sqlite_master where type = 'trigger' order by rowid",
    params: [],
  });
  // An ordinary launch must not write: it has to succeed on a phone whose disk is full.
  if (isEqual(installedTriggers.flat(), triggers)) {
    return;
  }

  const statements = [
    'insert or ignore into sync_state (id) values (1)',
    ...(await buildTriggerDrops(sqlDriver)),
    ...triggers,
  ];
  await sqlDriver.executeBatch(statements.map(sql => ({ sql, params: [] })));
}
