import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {
  SqlDriver,
  Sqlite,
  SqlStatement,
} from '../../src/core/interfaces/sqlite.interface';
import { createSqlJsDriver } from '../../test/fakes/sql-driver.fake';
import { type BrowserDisk, createPrefixRange } from './browser-storage';

/** An array is a transaction. */
type JournalEntry = SqlStatement | SqlStatement[];

export interface PersistentSqlite extends Sqlite {
  getLatestDriver(): SqlDriver | null;
}

const getKeyPrefix = (name: string): string => `databases/${name}/`;

/** Applies the journal to the snapshot, and stores the result as the new snapshot. */
async function compactDatabase(
  disk: BrowserDisk,
  prefix: string,
): Promise<initSqlJs.Database> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const [snapshotEntry] = await disk.readEntries<Uint8Array>(
    `${prefix}snapshot`,
  );
  const connection = new Database(snapshotEntry?.[1]);
  const driver = createSqlJsDriver(connection);
  for (const [, entry] of await disk.readEntries<JournalEntry>(
    `${prefix}journal/`,
  )) {
    await (Array.isArray(entry)
      ? driver.executeBatch(entry)
      : driver.executeQuery(entry));
  }
  const snapshot = connection.export();
  await disk.writeEntries(store => {
    store.delete(createPrefixRange(prefix));
    store.put(snapshot, `${prefix}snapshot`);
  });
  return connection;
}

/**
 * sql.js can save only the whole database, and doing so resets the connection's pragmas and
 * temporary triggers. Each write is therefore appended to a journal before its promise resolves.
 */
async function openJournalledDriver(
  disk: BrowserDisk,
  prefix: string,
): Promise<SqlDriver> {
  const driver = createSqlJsDriver(await compactDatabase(disk, prefix));
  let entryCount = 0;
  let lastCommit = Promise.resolve();

  function appendEntry(entry: JournalEntry): void {
    const key = `${prefix}journal/${String(entryCount++).padStart(12, '0')}`;
    lastCommit = disk.writeEntries(store => store.put(entry, key));
  }

  return {
    closeConnection: driver.closeConnection,
    async executeQuery(statement) {
      const rows = await driver.executeQuery(statement);
      if (!/^\s*select\b/i.test(statement.sql)) {
        appendEntry(statement);
      }
      // Reads wait too, so that calls resolve in order.
      await lastCommit;
      return rows;
    },
    async executeBatch(statements) {
      await driver.executeBatch(statements);
      appendEntry(statements);
      await lastCommit;
    },
  };
}

export function createPersistentSqlite(disk: BrowserDisk): PersistentSqlite {
  let latestDriver: SqlDriver | null = null;
  return {
    getLatestDriver: () => latestDriver,
    async openDatabase(name) {
      latestDriver = await openJournalledDriver(disk, getKeyPrefix(name));
      return latestDriver;
    },
    deleteDatabase: name =>
      disk.writeEntries(store =>
        store.delete(createPrefixRange(getKeyPrefix(name))),
      ),
  };
}
