import { and, eq, gte, lt } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import { type Database, executeBatch } from '../../../core/database/database';
import {
  type TrackOverview,
  trackOverviews,
  trackPoints,
} from '../../../core/database/schema';
import type { Fix } from '../../../core/interfaces/location.interface';
import type { TimeRange } from '../interfaces/timeline.interface';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

export interface TrackRepository {
  findOverview(tripId: string): Promise<TrackOverview | null>;
  /** Returns unfiltered fixes in their order of arrival. Without `range` it returns all. */
  listFixes(tripId: string, range?: TimeRange): Promise<Fix[]>;
  /** Stores `overview` and appends `newFixes` in one transaction. */
  saveTrack(
    tripId: string,
    overview: TrackOverview,
    newFixes: Fix[],
  ): Promise<void>;
}

export function createTrackRepository(database: Database): TrackRepository {
  return {
    async findOverview(tripId) {
      const [row] = await database
        .select()
        .from(trackOverviews)
        .where(eq(trackOverviews.tripId, tripId));
      return row?.overview ?? null;
    },
    async listFixes(tripId, range) {
      const { timestampMs, lat, lng, speedKmh, accuracyM, heading } =
        trackPoints;
      return database
        .select({ timestampMs, lat, lng, speedKmh, accuracyM, heading })
        .from(trackPoints)
        .where(
          and(
            eq(trackPoints.tripId, tripId),
            range && gte(timestampMs, range.startMs),
            range && lt(timestampMs, range.endMs),
          ),
        )
        .orderBy(trackPoints.id);
    },
    saveTrack: (tripId, overview, newFixes) =>
      executeBatch(database, [
        database.insert(trackOverviews).values({ tripId, overview }),
        ...chunk(newFixes, ROWS_PER_INSERT).map(fixes =>
          database
            .insert(trackPoints)
            .values(fixes.map(fix => ({ ...fix, tripId }))),
        ),
      ]),
  };
}
