import type { SqlDriver } from '../interfaces/sqlite.interface';

/** Returns a statement that drops each trigger. The sync module creates them again at launch. */
export async function buildTriggerDrops(driver: SqlDriver): Promise<string[]> {
  const rows = await driver.executeQuery({
    sql: "select name from sqlite_master where type = 'trigger'",
    params: [],
  });
  return rows.map(([name]) => `drop trigger "${name}"`);
}

/** Applies each migration that `PRAGMA user_version` does not count yet, one transaction each. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: string[][],
): Promise<void> {
  const executePragma = (pragma: string): Promise<unknown[][]> =>
    driver.executeQuery({ sql: `PRAGMA ${pragma}`, params: [] });

  const [[userVersion]] = await executePragma('user_version');
  const appliedCount = Number(userVersion);
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} exceeds the supported version ${migrations.length}`,
    );
  }

  // A table rebuild runs DROP TABLE, which cascades while foreign_keys is ON.
  // The pragma has no effect inside a transaction.
  await executePragma('foreign_keys = OFF');
  for (let index = appliedCount; index < migrations.length; index++) {
    const statements = [
      // SQLite refuses to rebuild a table, or drop a column, that a trigger names.
      ...(await buildTriggerDrops(driver)),
      ...migrations[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await driver.executeBatch(statements.map(sql => ({ sql, params: [] })));
  }
  await executePragma('foreign_keys = ON');
}
