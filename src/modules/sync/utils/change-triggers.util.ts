import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { ChangeMarker } from '../../../core/database/schema';
import type { SyncedTable } from '../interfaces/synced-table.interface';

interface MarkerRule {
  operation: ChangeMarker['operation'];
  field?: string;
  condition: string;
}

function matchEveryRow(): string {
  return 'true';
}

/** Returns the SQL of the triggers that write a table's markers in the transaction of each change. */
export function buildChangeTriggers(syncedTable: SyncedTable): string[] {
  const { table, entityIdColumn, fields, flags = {} } = syncedTable;
  const { syncedWhen = matchEveryRow, tombstoneWhen = matchEveryRow } =
    syncedTable;
  const isSynced = `(${syncedWhen('NEW')})`;
  const wasSynced = `(${syncedWhen('OLD')})`;

  const triggers = [
    buildTrigger(syncedTable, 'insert', [
      { operation: 'create', condition: isSynced },
    ]),
    buildTrigger(syncedTable, 'update', [
      { operation: 'create', condition: `${isSynced} and not ${wasSynced}` },
      ...fields.map((field): MarkerRule => ({
        operation: 'update',
        field,
        condition: `${buildEditCondition(syncedTable, field)} and ${wasSynced}`,
      })),
      ...Object.entries(flags).map(([field, condition]): MarkerRule => ({
        operation: 'flag',
        field,
        condition,
      })),
    ]),
  ];
  // A child row is deleted only with its trip, whose tombstone covers it.
  if (entityIdColumn === table.id) {
    const condition = `${wasSynced} and ${tombstoneWhen('OLD')}`;
    triggers.push(
      buildTrigger(syncedTable, 'delete', [{ operation: 'delete', condition }]),
    );
  }
  return triggers;
}

function buildEditCondition(
  { derivedWhen }: SyncedTable,
  field: string,
): string {
  const column = `"${toSnakeCase(field)}"`;
  const isDerived = derivedWhen?.[field]?.('NEW') ?? 'false';
  return `NEW.${column} is not OLD.${column} and not (${isDerived})`;
}

function buildTrigger(
  { table, entity, entityIdColumn }: SyncedTable,
  event: 'insert' | 'update' | 'delete',
  rules: MarkerRule[],
): string {
  const tableName = getTableName(table);
  const row = event === 'delete' ? 'OLD' : 'NEW';
  const entityId = `${row}.${toSnakeCase(entityIdColumn.name)}`;
  const inserts = rules.map(
    ({ operation, field, condition }) => `
      insert into pending_changes (entity, entity_id, record_id, operation, field)
      select '${entity}', ${entityId}, ${row}.id, '${operation}', ${field ? `'${field}'` : 'null'}
      where ${condition};`,
  );
  // Upper case, as sqlite_master stores it.
  return `CREATE TRIGGER track_${tableName}_${event} after ${event} on ${tableName}
    when not (select is_applying_pull from sync_state)
    begin ${inserts.join('')}
    end`;
}
