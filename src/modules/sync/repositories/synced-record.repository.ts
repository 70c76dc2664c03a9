import {
  and,
  getTableColumns,
  getTableName,
  is,
  type SQL,
  sql,
} from 'drizzle-orm';
import { type SQLiteColumn, SQLiteInteger } from 'drizzle-orm/sqlite-core';
import { mapValues, pick } from 'es-toolkit/object';

import type { Database } from '../../../core/database/database';
import type { SyncedRecord } from '../interfaces/sync.interface';
import type { SyncedTable } from '../interfaces/synced-table.interface';

interface SyncedRow {
  entityId: string;
  recordId: string;
  /** By field. Absent for a table without derived fields. */
  isDerived?: Record<string, boolean>;
}

function matchSyncedRows({ table, syncedWhen }: SyncedTable): SQL | undefined {
  return syncedWhen && sql.raw(syncedWhen(getTableName(table)));
}

/** SQLite keeps a fraction written to an integer column, such as a sensor's timestamp. The API refuses it. */
function selectApiValue(column: SQLiteColumn): SQLiteColumn | SQL {
  return is(column, SQLiteInteger) ? sql`round(${column})` : column;
}

/** Reads the synced fields of the rows that meet `condition`, as the API represents them. */
export async function readSyncedRecords(
  database: Database,
  syncedTable: SyncedTable,
  condition: SQL | undefined,
): Promise<SyncedRecord[]> {
  const { table, fields } = syncedTable;
  return database
    .select({
      id: table.id,
      ...mapValues(pick(getTableColumns(table), fields), selectApiValue),
    })
    .from(table)
    .where(and(condition, matchSyncedRows(syncedTable))) as Promise<
    SyncedRecord[]
  >;
}

export async function listSyncedRows(
  database: Database,
  syncedTable: SyncedTable,
): Promise<SyncedRow[]> {
  const { table, entityIdColumn, derivedWhen = {} } = syncedTable;
  return database
    .select({
      entityId: sql<string>`${entityIdColumn}`,
      recordId: sql<string>`${table.id}`,
      isDerived: mapValues(derivedWhen, buildCondition =>
        sql.raw(buildCondition!(getTableName(table))).mapWith(Boolean),
      ),
    })
    .from(table)
    .where(matchSyncedRows(syncedTable));
}
