import { getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { SyncedTable } from '../interfaces/synced-table.interface';

/** Returns a SQL condition that holds while the current row's `field` has an unpushed change. */
export function buildPendingFieldCondition(
  { table, entity }: SyncedTable,
  field: string,
): string {
  return `exists (
    select 1 from pending_changes
    where record_id = ${getTableName(table)}.id and field = '${field}' and entity = '${entity}')`;
}

/**
 * Returns the SET clause of an upsert that takes each pulled field unless it is derived or has an
 * unpushed change. Deciding in SQL also covers an edit made while the page was in flight.
 */
export function buildMergeAssignments(
  syncedTable: SyncedTable,
): Record<string, SQL> {
  const { table, fields, derivedWhen } = syncedTable;
  return Object.fromEntries(
    fields.map(field => {
      const column = `"${toSnakeCase(field)}"`;
      const isDerived = derivedWhen?.[field]?.(getTableName(table)) ?? 'false';
      const isPending = buildPendingFieldCondition(syncedTable, field);
      return [
        field,
        sql.raw(
          `iif(${isDerived} or ${isPending}, ${column}, excluded.${column})`,
        ),
      ];
    }),
  );
}
