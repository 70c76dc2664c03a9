import { attempt } from 'es-toolkit/util';

import type { ApiClient } from '../../../core/api/api-client';
import {
  type ApiError,
  parseErrorResponse,
  toApiError,
} from '../../../core/api/api-error';
import type { ApiSchemas } from '../../../core/api/api-schemas';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { BackupCandidate } from '../repositories/backup.repository';

type UploadStatus = ApiSchemas['UploadStatus'];

export type UploadResult =
  | { outcome: 'uploaded'; remoteKey: string }
  | { outcome: 'failed'; error: ApiError }
  /** `canContinue` returned false, or the file was evicted. */
  | { outcome: 'stopped' };

/** Uploads a segment's file from the server's offset. `canContinue` is checked before each range. */
export type UploadSegment = (
  segment: BackupCandidate,
  canContinue: () => boolean,
) => Promise<UploadResult>;

interface SegmentUploadDependencies {
  adapters: Pick<Adapters, 'fileSystem' | 'fileTransfer'>;
  api: ApiClient;
  signal: AbortSignal;
}

export const RANGE_SIZE_BYTES = 4 * 1024 * 1024;

/** After these the server has a different offset, from which a second attempt can succeed. */
const RESTARTABLE_CODES = ['upload_conflict', 'checksum_mismatch'];

export function createSegmentUploader({
  adapters: { fileSystem, fileTransfer },
  api,
  signal,
}: SegmentUploadDependencies): UploadSegment {
  const transferFile: UploadSegment = async (
    { id, localUri: path },
    canContinue,
  ) => {
    const sizeBytes = await fileSystem.getFileSize(path);
    if (!sizeBytes) {
      return { outcome: 'stopped' };
    }
    const file: ApiSchemas['SegmentFile'] = {
      sizeBytes,
      sha256: await fileSystem.calculateSha256(path),
    };
    let { data: status } = await api.http.post<UploadStatus>(
      `/segments/${id}/upload`,
      file,
      { signal },
    );

    while (status.remoteKey === null) {
      const startByte = status.offsetBytes;
      const target = await api.getAuthorizedRequest(
        `/segments/${id}?offsetBytes=${startByte}`,
      );
      if (!canContinue()) {
        return { outcome: 'stopped' };
      }
      const response = await fileTransfer.uploadRange(
        {
          path,
          startByte,
          endByte: Math.min(startByte + RANGE_SIZE_BYTES, sizeBytes),
        },
        target,
      );
      if (response.status !== 200) {
        // A proxy's error page is not JSON.
        const [, body] = attempt(() => JSON.parse(response.body));
        return {
          outcome: 'failed',
          error: parseErrorResponse(response.status, body),
        };
      }
      status = JSON.parse(response.body);
      if (status.remoteKey === null && status.offsetBytes <= startByte) {
        throw new Error(
          `Upload of segment ${id} did not advance past offset ${startByte}`,
        );
      }
    }
    return { outcome: 'uploaded', remoteKey: status.remoteKey };
  };

  return async (segment, canContinue) => {
    try {
      const result = await transferFile(segment, canContinue);
      const isRestartable =
        result.outcome === 'failed' &&
        RESTARTABLE_CODES.includes(result.error.code);
      return isRestartable ? await transferFile(segment, canContinue) : result;
    } catch (error) {
      const isEvicted =
        (await fileSystem.getFileSize(segment.localUri)) === null;
      return isEvicted
        ? { outcome: 'stopped' }
        : { outcome: 'failed', error: toApiError(error) };
    }
  };
}
