import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { PreferenceServices } from '../../preferences/preferences.services';
import { BYTES_PER_MB } from '../constants/storage.constant';
import type { VideoDeletionOptions } from '../interfaces/storage.interface';
import type { VideoRepository } from '../repositories/video.repository';
import { selectSegmentsToEvict } from '../utils/eviction.util';
import { selectSegmentsToDelete } from '../utils/trip-video.util';

/**
 * Each file is deleted before its row is updated. A kill between the two leaves a row without a
 * file, which the next launch repairs.
 */
export interface VideoDeletion {
  /** Applies the storage limit. Called after each segment of `currentTripId` closes. */
  evictSegments(currentTripId: string): Promise<void>;
  deleteTripVideo(tripId: string, options: VideoDeletionOptions): Promise<void>;
}

interface VideoDeletionDependencies {
  adapters: Pick<Adapters, 'crashReporter' | 'fileSystem'>;
  videos: VideoRepository;
  preferences: Pick<PreferenceServices, 'getPreferences'>;
}

export function createVideoDeletion({
  adapters: { crashReporter, fileSystem },
  videos,
  preferences,
}: VideoDeletionDependencies): VideoDeletion {
  async function evictSegments(currentTripId: string): Promise<void> {
    const { autoDelete, storageLimitMb } = preferences.getPreferences();
    if (!autoDelete) {
      return;
    }
    const selectedSegments = selectSegmentsToEvict({
      segments: await videos.listLocalSegments(),
      limitBytes: storageLimitMb * BYTES_PER_MB,
      currentTripId,
    });
    for (const segment of selectedSegments) {
      // Protection can be added while the earlier files are being deleted.
      if (await videos.isSegmentProtected(segment.id)) {
        return evictSegments(currentTripId);
      }
      try {
        await fileSystem.deletePath(segment.localUri);
        await videos.clearLocalFile(segment.id);
      } catch (error) {
        // This segment is selected first in every later run too, and must not block the others.
        crashReporter.reportError(error);
      }
    }
  }

  async function deleteTripVideo(
    tripId: string,
    options: VideoDeletionOptions,
  ): Promise<void> {
    const segments = await videos.listTripSegments(tripId);
    for (const { id, localUri } of selectSegmentsToDelete(segments, options)) {
      if (localUri !== null) {
        await fileSystem.deletePath(localUri);
      }
      await (options.keepsCloudCopy
        ? videos.clearLocalFile(id)
        : videos.markDeleted(id));
    }
  }

  return { evictSegments, deleteTripVideo };
}
