import { formatCount } from '../../../shared/utils/count-format.util';
import { formatDuration } from '../../../shared/utils/time-format.util';
import type { UnitFormatter } from '../../../shared/utils/unit-formatter.util';
import { BYTES_PER_MB } from '../constants/storage.constant';
import type {
  BackupActivity,
  StoredSegment,
  VideoDeletionOptions,
} from '../interfaces/storage.interface';
import {
  calculateRemainingMinutes,
  selectStorageWarning,
  type StorageState,
} from './storage-usage.util';
import {
  selectSegmentsToDelete,
  summarizeVideo,
  type VideoSummary,
} from './trip-video.util';

/** "2.6 of 4 GB", "405 MB of 4 GB" */
export function describeUsage(
  { usedBytes, storageLimitMb }: StorageState,
  { formatBytes, getByteParts }: UnitFormatter,
): string {
  const limitBytes = storageLimitMb * BYTES_PER_MB;
  const used = getByteParts(usedBytes);
  const hasSameUnit = used.unit === getByteParts(limitBytes).unit;
  return `${hasSameUnit ? used.value : formatBytes(usedBytes)} of ${formatBytes(limitBytes)}`;
}

/** "46 min left". At the limit with auto-delete on, recording does not run out. */
export function describeRemainingTime(state: StorageState): string {
  const remainingMinutes = calculateRemainingMinutes(state);
  if (remainingMinutes > 0) {
    return `${formatDuration(remainingMinutes * 60)} left`;
  }
  const warning = selectStorageWarning(state);
  if (warning === 'disk_full') {
    return 'phone full';
  }
  const canReplace = warning === null || warning === 'protected_near_limit';
  return state.autoDelete && canReplace ? 'replacing oldest' : 'full';
}

/** "backed up", "backing up 7 of 18", or null when backup is off and nothing is in the cloud. */
export function describeBackup(
  { segmentCount, uploadedCount }: VideoSummary,
  backupActivity: BackupActivity,
): string | null {
  const progress = `${uploadedCount} of ${segmentCount}`;
  if (uploadedCount === segmentCount) {
    return 'backed up';
  }
  if (backupActivity === 'running') {
    return `backing up ${progress}`;
  }
  if (uploadedCount > 0) {
    return `${progress} backed up`;
  }
  return backupActivity === 'waiting' ? 'waiting to back up' : null;
}

export function describeProtection({
  segmentCount,
  protectedCount,
}: VideoSummary): string | null {
  if (protectedCount === 0) {
    return null;
  }
  return protectedCount === segmentCount
    ? 'protected'
    : `${formatCount(protectedCount, 'clip')} protected`;
}

/** Names what "delete video only" removes, and how much of it cannot be restored. */
export function describeDeletion(
  segments: readonly StoredSegment[],
  options: VideoDeletionOptions,
  { formatBytes }: UnitFormatter,
): string {
  const { segmentCount, localCount, localBytes, uploadedCount } =
    summarizeVideo(selectSegmentsToDelete(segments, options));
  const lostCount = segmentCount - (options.keepsCloudCopy ? uploadedCount : 0);
  const removal = `This deletes ${formatCount(localCount, 'clip')} (${formatBytes(localBytes)}) from this phone`;

  if (uploadedCount === 0) {
    return `${removal} for good.`;
  }
  if (!options.keepsCloudCopy) {
    return `${removal} and ${formatCount(uploadedCount, 'clip')} from the cloud, for good.`;
  }
  return lostCount === 0
    ? `${removal}. You can still play the cloud copy.`
    : `${removal}. ${formatCount(lostCount, 'clip')} not backed up yet will be gone for good.`;
}
