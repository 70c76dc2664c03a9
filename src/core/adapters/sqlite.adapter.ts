import { type DB, open } from '@op-engineering/op-sqlite';

import type { Sqlite } from '../interfaces/sqlite.interface';
import { createSerialQueue } from '../state/serial-queue';
import { resolvePath } from './files/native-paths';

function openConnection(name: string): DB {
  return open({ name: `${name}.sqlite`, location: resolvePath('databases') });
}

export const sqlite: Sqlite = {
  async openDatabase(name) {
    const connection = openConnection(name);
    await connection.execute('PRAGMA journal_mode = WAL');
    // With NORMAL, a power loss can undo the last commits, which hold the moment of a collision.
    await connection.execute('PRAGMA synchronous = FULL');
    // executeBatch defers its start, so without the queue a later executeRaw would overtake it.
    const runSerially = createSerialQueue();

    return {
      executeQuery: ({ sql, params }) =>
        runSerially(
          async () => (await connection.executeRaw(sql, params)).rawRows,
        ),
      executeBatch: statements =>
        runSerially(async () => {
          await connection.executeBatch(
            statements.map(({ sql, params }) => [sql, params]),
          );
        }),
      closeConnection: () => runSerially(connection.closeAsync),
    };
  },
  async deleteDatabase(name) {
    openConnection(name).delete();
  },
};
