import type { Trip } from '../../../core/database/schema';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { SharedFile } from '../../../core/interfaces/share-sheet.interface';
import type { HashedFile } from '../interfaces/evidence.interface';
import type { RemoteTripSource } from '../interfaces/remote-trip-source.interface';
import type { TimelineSegment } from '../interfaces/timeline.interface';
import { DownloadError } from '../utils/download-error.util';
import {
  formatExportFileName,
  getVideoExtension,
} from '../utils/export/export-format.util';

export interface SegmentFileDependencies {
  adapters: Pick<Adapters, 'fileSystem' | 'fileTransfer' | 'network'>;
  remoteTripSource: RemoteTripSource;
}

interface SegmentFileService {
  hashFile(file: SharedFile): Promise<HashedFile>;
  /** Resolves to null if this phone does not have the file. */
  findLocalFile(
    trip: Trip,
    segment: TimelineSegment,
  ): Promise<HashedFile | null>;
  /**
   * Returns the local file, or else downloads the backup into `directory`. Resolves to null if
   * there is neither, and rejects with a `DownloadError` if the backup does not arrive intact.
   */
  findOrDownloadFile(
    trip: Trip,
    segment: TimelineSegment,
    directory: string,
  ): Promise<HashedFile | null>;
}

function formatClipFileName(
  trip: Trip,
  { ordinal, segment }: TimelineSegment,
): string {
  return formatExportFileName(
    trip,
    segment.startedAt,
    `clip-${ordinal}.${getVideoExtension(segment)}`,
  );
}

export function createSegmentFileService({
  adapters: { fileSystem, fileTransfer, network },
  remoteTripSource,
}: SegmentFileDependencies): SegmentFileService {
  async function hashFile(file: SharedFile): Promise<HashedFile> {
    return {
      ...file,
      sha256: await fileSystem.calculateSha256(file.path),
      sizeBytes: (await fileSystem.getFileSize(file.path)) ?? 0,
    };
  }

  async function findLocalFile(
    trip: Trip,
    target: TimelineSegment,
  ): Promise<HashedFile | null> {
    const { localUri: path, mediaType } = target.segment;
    if (path === null || (await fileSystem.getFileSize(path)) === null) {
      return null;
    }
    return hashFile({
      path,
      mediaType,
      fileName: formatClipFileName(trip, target),
    });
  }

  async function downloadSegment(
    segmentId: string,
    path: string,
  ): Promise<void> {
    if (network.connectionType.getValue() === 'offline') {
      throw new Error('connectionType is offline');
    }
    const request = await remoteTripSource.getSegmentRequest(segmentId);
    const { status } = await fileTransfer.downloadFile(request, path);
    if (status !== 200) {
      throw new Error(`Response status is ${status}, expected 200`);
    }
  }

  async function downloadFile(
    trip: Trip,
    target: TimelineSegment,
    directory: string,
  ): Promise<HashedFile> {
    const { id, mediaType, sha256 } = target.segment;
    const fileName = formatClipFileName(trip, target);
    const path = `${directory}/${fileName}`;
    try {
      await downloadSegment(id, path);
      const file = await hashFile({ path, mediaType, fileName });
      if (sha256 !== null && file.sha256 !== sha256) {
        throw new Error(`SHA-256 is ${file.sha256}, expected ${sha256}`);
      }
      return file;
    } catch (error) {
      throw new DownloadError('segment', id, error);
    }
  }

  return {
    hashFile,
    findLocalFile,
    async findOrDownloadFile(trip, target, directory) {
      const localFile = await findLocalFile(trip, target);
      return localFile === null && target.segment.state === 'uploaded'
        ? downloadFile(trip, target, directory)
        : localFile;
    },
  };
}
