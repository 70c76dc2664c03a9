import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  ne,
  not,
  notExists,
  sql,
} from 'drizzle-orm';

import type { Database } from '../../../core/database/database';
import {
  pendingChanges,
  trips,
  type VideoSegment,
  videoSegments,
} from '../../../core/database/schema';
import { isInList } from '../../../core/database/sql-conditions';

export interface BackupCandidate {
  id: string;
  localUri: string;
}

export interface BackupRepository {
  /** Finds a local segment that the server knows and has no copy of: protected first, then newest. */
  findNextSegment(excludedIds: string[]): Promise<BackupCandidate | undefined>;
  /** Whether the protection of any backed-up segment has changed without the server knowing. */
  hasUnsyncedProtection(): Promise<boolean>;
  /** The state outlasts an interruption, after which the server may have part or all of the file. */
  markUploading(segmentId: string): Promise<void>;
  /** Does nothing if the segment was deleted during its upload. */
  markUploaded(segmentId: string, remoteKey: string): Promise<void>;
  /** Returns a segment of which the server kept nothing to `local`. */
  markRefused(segmentId: string): Promise<void>;
}

const { id, localUri, state } = videoSegments;
const IS_LOCAL = isNotNull(localUri);
const JOINS_TRIP_MARKER = and(
  eq(pendingChanges.entity, 'trip'),
  eq(pendingChanges.entityId, videoSegments.tripId),
);

export function createBackupRepository(database: Database): BackupRepository {
  const isKnownToServer = notExists(
    database
      .select({ sequence: pendingChanges.sequence })
      .from(pendingChanges)
      .where(and(JOINS_TRIP_MARKER, eq(pendingChanges.operation, 'create'))),
  );

  async function updateSegmentInState(
    segmentId: string,
    expectedState: VideoSegment['state'],
    changes: Partial<VideoSegment>,
  ): Promise<void> {
    await database
      .update(videoSegments)
      .set(changes)
      .where(and(eq(id, segmentId), eq(state, expectedState)));
  }

  return {
    findNextSegment: excludedIds =>
      database
        .select({ id, localUri: sql<string>`${localUri}` })
        .from(videoSegments)
        .innerJoin(trips, eq(trips.id, videoSegments.tripId))
        .where(
          and(
            IS_LOCAL,
            inArray(state, ['local', 'uploading']),
            ne(videoSegments.fileStatus, 'open'),
            gt(videoSegments.sizeBytes, 0),
            isNotNull(trips.endedAt),
            isKnownToServer,
            not(isInList(id, excludedIds)),
          ),
        )
        .orderBy(
          desc(sql`${videoSegments.protected} or ${trips.protected}`),
          desc(videoSegments.startedAt),
        )
        .limit(1)
        .get(),

    async hasUnsyncedProtection() {
      const rows = await database
        .select({ id })
        .from(pendingChanges)
        .innerJoin(videoSegments, JOINS_TRIP_MARKER)
        .where(
          and(eq(pendingChanges.field, 'protected'), eq(state, 'uploaded')),
        )
        .limit(1);
      return rows.length > 0;
    },

    markUploading: segmentId =>
      updateSegmentInState(segmentId, 'local', { state: 'uploading' }),
    markUploaded: (segmentId, remoteKey) =>
      updateSegmentInState(segmentId, 'uploading', {
        state: 'uploaded',
        remoteKey,
      }),
    markRefused: segmentId =>
      updateSegmentInState(segmentId, 'uploading', { state: 'local' }),
  };
}
