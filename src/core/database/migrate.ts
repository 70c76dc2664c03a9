import type { SqlDriver } from '../interfaces/sqlite.interface';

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
      ...migrations[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await driver.executeBatch(statements.map(sql => ({ sql, params: [] })));
  }
  await executePragma('foreign_keys = ON');
}
