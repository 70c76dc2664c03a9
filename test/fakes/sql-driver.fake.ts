import type { Database } from 'sql.js';

import type {
  SqlDriver,
  SqlStatement,
} from '../../src/core/interfaces/sqlite.interface';

/** Real SQLite, compiled to WebAssembly. */
export function createSqlJsDriver(connection: Database): SqlDriver {
  let isOpen = true;

  function executeStatement({ sql, params }: SqlStatement): unknown[][] {
    if (!isOpen) {
      throw new Error(`The connection is closed; cannot execute: ${sql}`);
    }
    const statement = connection.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.get());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    executeQuery: async statement => executeStatement(statement),
    async executeBatch(statements) {
      executeStatement({ sql: 'BEGIN', params: [] });
      try {
        statements.forEach(executeStatement);
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
    async closeConnection() {
      isOpen = false;
      connection.close();
    },
  };
}
