import { and, eq } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  drivingEvents,
  type TrackOverview,
  trackOverviews,
  trackPoints,
  type Trip,
  trips,
} from '../../../core/database/schema';
import { IS_UNFINISHED_TRIP } from '../../../core/database/sql-conditions';
import type { Fix } from '../../../core/interfaces/location.interface';
import { createId } from '../../../shared/utils/id.util';
import type { ScoredEvent } from '../../scoring';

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

export function buildFixInsert(
  database: Database,
  tripId: string,
  fix: Fix,
): WriteStatement {
  return database.insert(trackPoints).values({ ...fix, tripId });
}

export function buildEventUpsert(
  database: Database,
  tripId: string,
  event: ScoredEvent,
): WriteStatement {
  return database
    .insert(drivingEvents)
    .values({ ...event, id: createId(), tripId })
    .onConflictDoUpdate({
      target: [
        drivingEvents.tripId,
        drivingEvents.type,
        drivingEvents.timestampMs,
      ],
      set: event,
    });
}

export async function listEventTypes(
  database: Database,
  tripId: string,
): Promise<Pick<ScoredEvent, 'type'>[]> {
  return database
    .select({ type: drivingEvents.type })
    .from(drivingEvents)
    .where(eq(drivingEvents.tripId, tripId));
}

export function buildOverviewInsert(
  database: Database,
  tripId: string,
  overview: TrackOverview,
): WriteStatement {
  return database
    .insert(trackOverviews)
    .values({ tripId, overview })
    .onConflictDoNothing();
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
