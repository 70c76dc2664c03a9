import { eq } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  drivingEvents,
  type TrackOverview,
  trackOverviews,
  trackPoints,
} from '../../../core/database/schema';
import type { Fix } from '../../../core/interfaces/location.interface';
import { createId } from '../../../shared/utils/id.util';
import type { ScoredEvent } from '../../scoring';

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
