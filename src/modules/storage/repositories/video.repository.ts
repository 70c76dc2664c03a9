import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import type { Database } from '../../../core/database/database';
import { trips, videoSegments } from '../../../core/database/schema';
import type {
  LocalSegment,
  StoredSegment,
  TripVideo,
} from '../interfaces/storage.interface';

/** Every list starts from the partial index of local segments, so none grows with the history. */
export interface VideoRepository {
  /** Oldest first. */
  listLocalSegments(): Promise<LocalSegment[]>;
  /** Returns the trips that have video on this phone, newest first. */
  listTripVideos(): Promise<TripVideo[]>;
  listTripSegments(tripId: string): Promise<StoredSegment[]>;
  isSegmentProtected(segmentId: string): Promise<boolean>;
  /** Records that the local file is gone. A cloud copy stays. */
  clearLocalFile(segmentId: string): Promise<void>;
  /** Records that no copy may exist, which makes sync delete the cloud copy. */
  markDeleted(segmentId: string): Promise<void>;
}

const IS_LOCAL = isNotNull(videoSegments.localUri);
const IS_FINISHED = ne(videoSegments.fileStatus, 'open');
const JOINS_TRIP = eq(trips.id, videoSegments.tripId);

function selectIsProtected(): SQL<boolean> {
  return sql`${videoSegments.protected} or ${trips.protected}`.mapWith(Boolean);
}

export function createVideoRepository(database: Database): VideoRepository {
  async function listStoredSegments(
    condition: SQL,
  ): Promise<(StoredSegment & { tripId: string })[]> {
    return database
      .select({
        id: videoSegments.id,
        tripId: videoSegments.tripId,
        sizeBytes: videoSegments.sizeBytes,
        localUri: videoSegments.localUri,
        state: videoSegments.state,
        isProtected: selectIsProtected(),
      })
      .from(videoSegments)
      .innerJoin(trips, JOINS_TRIP)
      .where(and(condition, ne(videoSegments.state, 'deleted'), IS_FINISHED));
  }

  return {
    listLocalSegments: async () =>
      database
        .select({
          id: videoSegments.id,
          tripId: videoSegments.tripId,
          startedAt: videoSegments.startedAt,
          sizeBytes: videoSegments.sizeBytes,
          fileStatus: videoSegments.fileStatus,
          localUri: sql<string>`${videoSegments.localUri}`,
          isProtected: selectIsProtected(),
        })
        .from(videoSegments)
        .innerJoin(trips, JOINS_TRIP)
        .where(IS_LOCAL)
        .orderBy(videoSegments.startedAt),

    async listTripVideos() {
      const tripIds = database
        .select({ tripId: videoSegments.tripId })
        .from(videoSegments)
        .where(and(IS_LOCAL, IS_FINISHED));
      const [tripRows, segments] = await Promise.all([
        database
          .select()
          .from(trips)
          .where(inArray(trips.id, tripIds))
          .orderBy(desc(trips.startedAt)),
        listStoredSegments(inArray(videoSegments.tripId, tripIds)),
      ]);
      const segmentsByTripId = groupBy(segments, segment => segment.tripId);
      return tripRows.map(trip => ({
        trip,
        segments: segmentsByTripId[trip.id] ?? [],
      }));
    },

    listTripSegments: tripId =>
      listStoredSegments(eq(videoSegments.tripId, tripId)),

    async isSegmentProtected(segmentId) {
      const segments = await listStoredSegments(
        eq(videoSegments.id, segmentId),
      );
      return segments.some(segment => segment.isProtected);
    },

    async clearLocalFile(segmentId) {
      await database
        .update(videoSegments)
        .set({
          localUri: null,
          state: sql`case ${videoSegments.state} when 'uploaded' then 'uploaded' else 'deleted' end`,
        })
        .where(eq(videoSegments.id, segmentId));
    },

    async markDeleted(segmentId) {
      await database
        .update(videoSegments)
        .set({ localUri: null, state: 'deleted' })
        .where(eq(videoSegments.id, segmentId));
    },
  };
}
