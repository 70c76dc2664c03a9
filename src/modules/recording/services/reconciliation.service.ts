import { executeBatch } from '../../../core/database/database';
import {
  getTripDirectory,
  getVideoDirectory,
} from '../../../core/files/directories';
import { buildSegmentProtectionUpdate } from '../../trips/repositories/segment-protection.repository';
import type { RecordingDependencies } from '../interfaces/recording-dependencies.interface';
import { buildSegmentRestore } from '../repositories/segment.repository';
import { findTrip } from '../repositories/trip.repository';
import { estimateDurationMs } from '../utils/segment-duration.util';
import { parseSegmentFileName } from '../utils/segment-file-name.util';

interface VideoFile {
  tripId: string;
  fileName: string;
  path: string;
}

/** Also removes empty trip directories, so that the listing does not grow with the history. */
async function scanVideoDirectory(
  { adapters: { fileSystem }, accountDirectory }: RecordingDependencies,
  isTripActive: (tripId: string) => boolean,
): Promise<VideoFile[]> {
  const files: VideoFile[] = [];
  const videoDirectory = getVideoDirectory(accountDirectory);
  for (const tripId of await fileSystem.listDirectory(videoDirectory)) {
    if (isTripActive(tripId)) {
      continue;
    }
    const directory = getTripDirectory(accountDirectory, tripId);
    const fileNames = await fileSystem.listDirectory(directory);
    if (fileNames.length === 0) {
      await fileSystem.deletePath(directory);
    }
    for (const fileName of fileNames) {
      files.push({ tripId, fileName, path: `${directory}/${fileName}` });
    }
  }
  return files;
}

async function restoreUnreferencedFile(
  { adapters, database, preferences }: RecordingDependencies,
  { tripId, fileName, path }: VideoFile,
): Promise<void> {
  const sizeBytes = await adapters.fileSystem.getFileSize(path);
  if (sizeBytes === 0) {
    await adapters.fileSystem.deletePath(path);
    return;
  }
  const identity = parseSegmentFileName(fileName);
  if (sizeBytes !== null && identity && (await findTrip(database, tripId))) {
    const { quality } = preferences.getPreferences();
    await executeBatch(database, [
      buildSegmentRestore(database, {
        ...identity,
        tripId,
        localUri: path,
        sizeBytes,
        durationMs: estimateDurationMs(sizeBytes, quality),
        mediaType: adapters.camera.videoFormat.mediaType,
        fileStatus: 'damaged',
      }),
      buildSegmentProtectionUpdate(database, identity.id),
    ]);
  }
}

/**
 * Makes the rows agree with the files: a file without a row gets one, and a row without a file
 * loses its `localUri`. No file with content is deleted. Open segments are left to recovery, and
 * the directory of a trip that has started meanwhile is left to the recorder.
 */
export async function reconcileSegments(
  dependencies: RecordingDependencies,
  isTripActive: (tripId: string) => boolean,
): Promise<void> {
  const { adapters, storage } = dependencies;
  const files = await scanVideoDirectory(dependencies, isTripActive);
  const segments = await storage.videos.listLocalSegments();

  const referencedPaths = new Set(segments.map(({ localUri }) => localUri));
  for (const file of files) {
    if (!referencedPaths.has(file.path)) {
      await restoreUnreferencedFile(dependencies, file).catch(
        adapters.crashReporter.reportError,
      );
    }
  }

  const listedPaths = new Set(files.map(({ path }) => path));
  for (const { id, localUri, fileStatus } of segments) {
    if (
      fileStatus !== 'open' &&
      !listedPaths.has(localUri) &&
      (await adapters.fileSystem.getFileSize(localUri)) === null
    ) {
      await storage.videos.clearLocalFile(id);
    }
  }
}
