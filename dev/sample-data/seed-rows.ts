import { chunk } from 'es-toolkit/array';

import { type Database, executeBatch } from '../../src/core/database/database';
import * as schema from '../../src/core/database/schema';

const ROWS_PER_STATEMENT = 500;

/** Parent tables come first. */
const SEEDED_TABLES = [
  'vehicles',
  'savedLocations',
  'trips',
  'odometerEntries',
  'trackPoints',
  'trackOverviews',
  'drivingEvents',
  'videoSegments',
  'incidents',
] as const;

export type SeedRows = {
  [
    Name in (typeof SEEDED_TABLES)[number]
  ]?: (typeof schema)[Name]['$inferInsert'][];
};

/** Inserts `rows` in one transaction. A row whose id exists is skipped. */
export function seedRows(
  { database }: { database: Database },
  rows: SeedRows,
): Promise<void> {
  return executeBatch(
    database,
    SEEDED_TABLES.flatMap(name =>
      chunk<NonNullable<SeedRows[typeof name]>[number]>(
        rows[name] ?? [],
        ROWS_PER_STATEMENT,
      ).map(values =>
        database.insert(schema[name]).values(values).onConflictDoNothing(),
      ),
    ),
  );
}
