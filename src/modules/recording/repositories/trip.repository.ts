import { and, eq } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import { type Trip, trips } from '../../../core/database/schema';
import { IS_UNFINISHED_TRIP } from '../../../core/database/sql-conditions';

export async function insertTrip(
  database: Database,
  trip: typeof trips.$inferInsert,
): Promise<void> {
  await database.insert(trips).values(trip);
}

export async function listUnfinishedTrips(database: Database): Promise<Trip[]> {
  return database
    .select()
    .from(trips)
    .where(IS_UNFINISHED_TRIP)
    .orderBy(trips.startedAt);
}

/** Has no effect on a trip that is already finalised. */
export function buildUnfinishedTripUpdate(
  database: Database,
  tripId: string,
  changes: Partial<Trip>,
): WriteStatement {
  return database
    .update(trips)
    .set(changes)
    .where(and(eq(trips.id, tripId), IS_UNFINISHED_TRIP));
}

export async function findTrip(
  database: Database,
  tripId: string,
): Promise<Trip | null> {
  const [trip] = await database
    .select()
    .from(trips)
    .where(eq(trips.id, tripId));
  return trip ?? null;
}
