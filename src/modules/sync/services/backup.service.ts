import type { ApiError } from '../../../core/api/api-error';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import type { PreferenceServices } from '../../preferences/preferences.services';
import type { StorageServices } from '../../storage/storage.services';
import { MAX_OUTAGE_ERROR_COUNT } from '../constants/sync.constant';
import type {
  BackupCandidate,
  BackupRepository,
} from '../repositories/backup.repository';
import { calculateRetryDelayMs } from '../utils/retry.util';
import type { UploadSegment } from './segment-upload.service';
import { createTaskRunner } from './task-runner.service';

export interface BackupService {
  /** Uploads the waiting segments, as far as the preferences and the connection allow. */
  backUpSegments(): Promise<void>;
  /** Makes the segments that the server refused eligible again. */
  clearRefusals(): void;
}

interface BackupDependencies {
  adapters: Pick<Adapters, 'crashReporter' | 'network'>;
  backups: BackupRepository;
  preferences: Pick<PreferenceServices, 'getPreferences'>;
  signal: AbortSignal;
  storage: Pick<StorageServices, 'backupNotice'>;
  uploadSegment: UploadSegment;
  /** Called after a run that uploaded anything, for which the server may have evicted backups. */
  onBackedUp(): void;
}

const INTERRUPTED_NOTICE =
  'Backup was interrupted. It will continue by itself.';

export function createBackupService({
  adapters,
  backups,
  preferences,
  signal,
  storage,
  uploadSegment,
  onBackedUp,
}: BackupDependencies): BackupService {
  const runner = createTaskRunner(
    runBackup,
    signal,
    adapters.crashReporter.reportError,
  );
  const refusalsBySegmentId = new Map<string, ApiError>();
  let failedRunCount = 0;
  let hasRunUploaded = false;

  function canUpload(): boolean {
    const { isBackupEnabled, backupWifiOnly } = preferences.getPreferences();
    const connectionType = adapters.network.connectionType.getValue();
    const isConnectionAllowed = backupWifiOnly
      ? connectionType === 'wifi'
      : connectionType !== 'offline';
    return isBackupEnabled && isConnectionAllowed && !signal.aborted;
  }

  async function backUpSegment(
    segment: BackupCandidate,
  ): Promise<ApiError | null> {
    await backups.markUploading(segment.id);
    const result = await uploadSegment(segment, canUpload);
    // A range in flight cannot be cancelled, so the database may have been closed meanwhile.
    if (signal.aborted || result.outcome === 'stopped') {
      return null;
    }
    if (result.outcome === 'uploaded') {
      hasRunUploaded = true;
      await backups.markUploaded(segment.id, result.remoteKey);
      return null;
    }
    if (!result.error.isRetryable) {
      await backups.markRefused(segment.id);
    }
    return result.error;
  }

  /** Resolves to the errors that a later run may not meet. */
  async function uploadWaitingSegments(): Promise<ApiError[]> {
    const excludedIds = [...refusalsBySegmentId.keys()];
    const errors: ApiError[] = [];

    while (canUpload() && errors.length < MAX_OUTAGE_ERROR_COUNT) {
      const [segment, hasUnsyncedProtection] = await Promise.all([
        backups.findNextSegment(excludedIds),
        backups.hasUnsyncedProtection(),
      ]);
      // At the quota, an upload could evict video that the server does not yet know is protected.
      if (!segment || hasUnsyncedProtection || !canUpload()) {
        break;
      }
      excludedIds.push(segment.id);
      const error = await backUpSegment(segment);
      if (error?.code === 'quota_exceeded') {
        // Every remaining segment ranks below this one, and would be refused too.
        return [error, ...errors];
      }
      if (error?.isRetryable) {
        errors.push(error);
      } else if (error && error.code !== 'segment_not_found') {
        refusalsBySegmentId.set(segment.id, error);
      }
    }
    return errors;
  }

  async function runBackup(): Promise<void> {
    hasRunUploaded = false;
    const errors = await uploadWaitingSegments();
    if (hasRunUploaded) {
      onBackedUp();
    }
    failedRunCount = errors.some(error => error.isRetryable)
      ? failedRunCount + 1
      : 0;
    if (failedRunCount > 0) {
      runner.scheduleRun(calculateRetryDelayMs(failedRunCount));
    }

    const [notice = null] = [...errors, ...refusalsBySegmentId.values()].map(
      error => (error.isRetryable ? INTERRUPTED_NOTICE : error.message),
    );
    storage.backupNotice.setValue(canUpload() ? notice : null);
  }

  return {
    backUpSegments: runner.requestRun,
    clearRefusals: () => refusalsBySegmentId.clear(),
  };
}
