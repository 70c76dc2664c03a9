import { sql } from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import {
  type SavedLocation,
  savedLocations,
  trips,
} from '../../../core/database/schema';

export function listLocations(database: Database): Promise<SavedLocation[]> {
  return database
    .select()
    .from(savedLocations)
    .orderBy(sql`${savedLocations.name} collate nocase`, savedLocations.id);
}

/** Counts the trips that start or end at each label. A round trip counts once. */
export async function countTripsByLabel(
  database: Database,
): Promise<Map<string, number>> {
  const rows = await database.values<[string, number]>(sql`
    select label, count(*) from (
      select ${trips.startLabel} as label from ${trips}
      union all
      select ${trips.endLabel} from ${trips} where ${trips.endLabel} is not ${trips.startLabel}
    ) where label is not null group by label`);
  return new Map(rows);
}
