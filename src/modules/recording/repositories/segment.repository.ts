import { and, desc, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import {
  type VideoSegment,
  videoSegments,
} from '../../../core/database/schema';

type SegmentWithFile = VideoSegment & { localUri: string };

function hasFile(segment: VideoSegment): segment is SegmentWithFile {
  return segment.localUri !== null;
}

export function buildSegmentInsert(
  database: Database,
  segment: typeof videoSegments.$inferInsert,
): WriteStatement {
  return database.insert(videoSegments).values(segment);
}

export function buildSegmentUpdate(
  database: Database,
  segmentId: string,
  changes: Partial<VideoSegment>,
): WriteStatement {
  return database
    .update(videoSegments)
    .set(changes)
    .where(eq(videoSegments.id, segmentId));
}

export function buildSegmentDelete(
  database: Database,
  segmentId: string,
): WriteStatement {
  return database.delete(videoSegments).where(eq(videoSegments.id, segmentId));
}

/** Inserts the row of a file that was found on disk, or points its existing row at the file again. */
export function buildSegmentRestore(
  database: Database,
  segment: typeof videoSegments.$inferInsert,
): WriteStatement {
  return database
    .insert(videoSegments)
    .values(segment)
    .onConflictDoUpdate({
      target: videoSegments.id,
      set: {
        localUri: segment.localUri,
        state: sql`case ${videoSegments.state} when 'uploaded' then 'uploaded' else 'local' end`,
      },
    });
}

export async function listOpenSegments(
  database: Database,
  tripId: string,
): Promise<SegmentWithFile[]> {
  const segments = await database
    .select()
    .from(videoSegments)
    .where(
      and(
        eq(videoSegments.tripId, tripId),
        eq(videoSegments.fileStatus, 'open'),
      ),
    )
    .orderBy(videoSegments.index);
  return segments.filter(hasFile);
}

/** Resolves to null for a trip without video. */
export async function findVideoEndMs(
  database: Database,
  tripId: string,
): Promise<number | null> {
  const [segment] = await database
    .select()
    .from(videoSegments)
    .where(eq(videoSegments.tripId, tripId))
    .orderBy(desc(videoSegments.index))
    .limit(1);
  return segment ? segment.startedAt + segment.durationMs : null;
}

export async function listUnhashedSegments(
  database: Database,
): Promise<SegmentWithFile[]> {
  const segments = await database
    .select()
    .from(videoSegments)
    .where(
      and(
        isNotNull(videoSegments.localUri),
        isNull(videoSegments.sha256),
        ne(videoSegments.fileStatus, 'open'),
      ),
    )
    .orderBy(desc(videoSegments.startedAt));
  return segments.filter(hasFile);
}

/** Has no effect if the recorder has finished the file since `segment` was read. */
export async function saveSha256(
  database: Database,
  { id, fileStatus }: VideoSegment,
  sha256: string,
): Promise<void> {
  await database
    .update(videoSegments)
    .set({ sha256 })
    .where(
      and(eq(videoSegments.id, id), eq(videoSegments.fileStatus, fileStatus)),
    );
}
