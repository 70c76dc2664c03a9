// Metro cannot import .sql files, so the migrations are bundled as one JSON array.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const DATABASE_DIRECTORY = 'src/core/database';

const migrations = readMigrationFiles({
  migrationsFolder: `${DATABASE_DIRECTORY}/migrations`,
}).map(({ sql }) => sql.map(statement => statement.trim()));

writeFileSync(
  `${DATABASE_DIRECTORY}/migrations.generated.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
