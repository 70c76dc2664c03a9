import type { BatchItem } from 'drizzle-orm/batch';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlDriver, SqlStatement } from '../interfaces/sqlite.interface';
import { createObservable, type ReadonlyObservable } from '../state/observable';
import { applyMigrations } from './migrate';
import migrations from './migrations.generated.json';

/** `transaction` is omitted: concurrent queries on the single connection would join it. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

/** An insert, update or delete that has been built and not awaited. */
export type WriteStatement = BatchItem<'sqlite'>;

export interface AccountDatabase {
  database: Database;
  sqlDriver: SqlDriver;
  /** Emits the tables named by each committed write. Cascades and triggers are not included. */
  tableChanges: ReadonlyObservable<ReadonlySet<string>>;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "?(\w+)/i;

export async function initializeDatabase(
  sqlDriver: SqlDriver,
): Promise<AccountDatabase> {
  await applyMigrations(sqlDriver, migrations);
  const tableChanges = createObservable<ReadonlySet<string>>(new Set());

  function emitTableChanges(statements: SqlStatement[]): void {
    const tableNames = statements.flatMap(
      ({ sql }) => WRITTEN_TABLE_PATTERN.exec(sql)?.[1] ?? [],
    );
    if (tableNames.length > 0) {
      tableChanges.setValue(new Set(tableNames));
    }
  }

  const database = drizzle(
    async (sql, params, method) => {
      const rows = await sqlDriver.executeQuery({ sql, params });
      emitTableChanges([{ sql, params }]);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    async statements => {
      await sqlDriver.executeBatch(statements);
      emitTableChanges(statements);
      return statements.map(() => ({ rows: [] }));
    },
    { casing: 'snake_case' },
  );

  return { database, sqlDriver, tableChanges };
}

/** Executes `statements` in one transaction. */
export async function executeBatch(
  database: Database,
  statements: WriteStatement[],
): Promise<void> {
  if (statements.length > 0) {
    await database.batch([statements[0], ...statements.slice(1)]);
  }
}
