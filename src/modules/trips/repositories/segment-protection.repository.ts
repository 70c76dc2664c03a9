import { and, eq, gt, isNotNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import { incidents, videoSegments } from '../../../core/database/schema';
import { SEGMENT_DURATION_MS } from '../constants/trip.constant';
import { getIncidentWindow } from '../utils/incident-window.util';

const { durationMs, localUri, startedAt } = videoSegments;
const WINDOW_OFFSETS = getIncidentWindow(0);

/**
 * An incident also covers another trip's segment that is on this phone, because a collision can
 * end one trip and the driver then starts the next. Elsewhere it only keeps existing protection.
 */
const IS_COVERED_BY_INCIDENT = sql`exists (
  select 1 from ${incidents}
  where ${incidents.protected}
    and ${startedAt} < ${incidents.timestampMs} + ${WINDOW_OFFSETS.endMs}
    and ${startedAt} + coalesce(nullif(${durationMs}, 0), ${SEGMENT_DURATION_MS})
      > ${incidents.timestampMs} + ${WINDOW_OFFSETS.startMs}
    and (${incidents.tripId} = ${videoSegments.tripId}
      or ${localUri} is not null
      or ${videoSegments.protected})
)`;

/** Derives `protected` from the stored incidents, so it must follow the write that changes them. */
function buildProtectionUpdate(
  database: Database,
  condition: SQL | undefined,
): WriteStatement {
  return database
    .update(videoSegments)
    .set({ protected: IS_COVERED_BY_INCIDENT })
    .where(condition);
}

export function buildSegmentProtectionUpdate(
  database: Database,
  segmentId: string,
): WriteStatement {
  return buildProtectionUpdate(database, eq(videoSegments.id, segmentId));
}

export function buildTripProtectionUpdate(
  database: Database,
  tripId: string,
): WriteStatement {
  return buildProtectionUpdate(database, eq(videoSegments.tripId, tripId));
}

/** Updates the local segments, of any trip, around an incident at `timestampMs`. */
export function buildWindowProtectionUpdate(
  database: Database,
  timestampMs: number,
): WriteStatement {
  const { startMs, endMs } = getIncidentWindow(timestampMs);
  return buildProtectionUpdate(
    database,
    and(
      isNotNull(localUri),
      gt(startedAt, startMs - SEGMENT_DURATION_MS),
      lt(startedAt, endMs),
    ),
  );
}
