import { clamp } from 'es-toolkit/math';

import type { WriteStatement } from '../../../core/database/database';
import type { VideoSegment } from '../../../core/database/schema';
import { SEGMENT_DURATION_MS } from '../../trips/constants/trip.constant';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import {
  buildSegmentDelete,
  buildSegmentUpdate,
  listOpenSegments,
} from '../repositories/segment.repository';
import { estimateDurationMs } from '../utils/segment-duration.util';

/**
 * Returns the statements that close the rows which a kill left open. Rows that were created ahead
 * and never written to are deleted, with their empty files. `lastActivityMs` is the latest time at
 * which the app is known to have run.
 */
export async function buildSegmentRecovery(
  { adapters, database, preferences }: RecordingDependencies,
  tripId: string,
  lastActivityMs: number,
): Promise<WriteStatement[]> {
  const { crashReporter, fileSystem } = adapters;
  const { quality } = preferences.getPreferences();
  const deletes: WriteStatement[] = [];
  const writtenSegments: VideoSegment[] = [];

  for (const segment of await listOpenSegments(database, tripId)) {
    const sizeBytes = await fileSystem.getFileSize(segment.localUri);
    if (sizeBytes) {
      writtenSegments.push({ ...segment, sizeBytes });
    } else {
      await fileSystem
        .deletePath(segment.localUri)
        .catch(crashReporter.reportError);
      deletes.push(buildSegmentDelete(database, segment.id));
    }
  }

  const updates = writtenSegments.map(({ id, startedAt, sizeBytes }, index) => {
    // Recorders never overlap, so a file with a written successor had been closed.
    const successor = writtenSegments.at(index + 1);
    // A static scene is encoded below the bitrate, so the size alone could hide the last seconds.
    const endMs =
      successor?.startedAt ??
      Math.max(
        lastActivityMs,
        startedAt + estimateDurationMs(sizeBytes, quality),
      );
    return buildSegmentUpdate(database, id, {
      sizeBytes,
      fileStatus: successor ? 'closed' : 'damaged',
      durationMs: clamp(endMs - startedAt, 1, SEGMENT_DURATION_MS),
    });
  });
  return [...deletes, ...updates];
}
