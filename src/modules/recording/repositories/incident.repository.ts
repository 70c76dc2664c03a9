import { and, eq, gt, lt, or, sql } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  type Incident,
  incidents,
  videoSegments,
} from '../../../core/database/schema';
import { getIncidentWindow } from '../../trips/utils/incident-window.util';

export function buildIncidentInsert(
  database: Database,
  incident: typeof incidents.$inferInsert,
): WriteStatement {
  return database.insert(incidents).values(incident);
}

/** Protects the stored segments in the incident's window. An open segment has no end yet. */
export function buildSegmentProtection(
  database: Database,
  { tripId, timestampMs }: Pick<Incident, 'tripId' | 'timestampMs'>,
): WriteStatement {
  const { startMs, endMs } = getIncidentWindow(timestampMs);
  const segmentEndMs = sql`${videoSegments.startedAt} + ${videoSegments.durationMs}`;
  return database
    .update(videoSegments)
    .set({ protected: true })
    .where(
      and(
        eq(videoSegments.tripId, tripId),
        lt(videoSegments.startedAt, endMs),
        or(eq(videoSegments.fileStatus, 'open'), gt(segmentEndMs, startMs)),
      ),
    );
}

export async function listIncidents(
  database: Database,
  tripId: string,
): Promise<Incident[]> {
  return database.select().from(incidents).where(eq(incidents.tripId, tripId));
}
