import initSqlJs from 'sql.js';

import type {
  SqlDriver,
  Sqlite,
} from '../../src/core/interfaces/sqlite.interface';
import { createSqlJsDriver } from './sql-driver.fake';

export interface FakeSqlite extends Sqlite {
  listDatabases(): string[];
}

/** Opening a database that is still open closes the earlier connection, as a killed app's is. */
export function createFakeSqlite(): FakeSqlite {
  const databaseFiles = new Map<string, Uint8Array>();
  const openDrivers = new Map<string, SqlDriver>();

  return {
    listDatabases: () => [
      ...new Set([...databaseFiles.keys(), ...openDrivers.keys()]),
    ],
    async openDatabase(name) {
      const { Database } = await initSqlJs();
      await openDrivers.get(name)?.closeConnection();
      const connection = new Database(databaseFiles.get(name));
      const sqlJsDriver = createSqlJsDriver(connection);
      const driver: SqlDriver = {
        ...sqlJsDriver,
        async closeConnection() {
          if (openDrivers.get(name) === driver) {
            openDrivers.delete(name);
            databaseFiles.set(name, connection.export());
            await sqlJsDriver.closeConnection();
          }
        },
      };
      openDrivers.set(name, driver);
      return driver;
    },
    async deleteDatabase(name) {
      if (openDrivers.has(name)) {
        throw new Error(`Database "${name}" must be closed before deletion`);
      }
      databaseFiles.delete(name);
    },
  };
}
