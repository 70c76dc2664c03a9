import { sumBy } from 'es-toolkit/math';

import type { DiskSpace } from '../../../core/interfaces/device.interface';
import type { Preferences } from '../../preferences/interfaces/preferences.interface';
import {
  BYTES_PER_MB,
  MIN_FREE_DISK_BYTES,
  VIDEO_BITS_PER_SECOND,
} from '../constants/storage.constant';
import type {
  LocalSegment,
  StorageUsage,
  StorageWarning,
} from '../interfaces/storage.interface';

const WARNING_THRESHOLD_MIN = 30;

export interface StorageState
  extends
    StorageUsage,
    Pick<Preferences, 'storageLimitMb' | 'autoDelete' | 'quality'> {
  /** Null when the free space is unknown. */
  diskSpace: DiskSpace | null;
}

export function calculateUsage(
  segments: readonly Pick<LocalSegment, 'sizeBytes' | 'isProtected'>[],
): StorageUsage {
  return {
    usedBytes: sumBy(segments, segment => segment.sizeBytes),
    protectedBytes: sumBy(segments, segment =>
      segment.isProtected ? segment.sizeBytes : 0,
    ),
  };
}

export function isDiskFull({ freeBytes }: DiskSpace): boolean {
  return freeBytes < MIN_FREE_DISK_BYTES;
}

export function convertBytesToMinutes(
  bytes: number,
  { quality }: Pick<Preferences, 'quality'>,
): number {
  const bytesPerMinute = (VIDEO_BITS_PER_SECOND[quality] / 8) * 60;
  return Math.max(0, Math.floor(bytes / bytesPerMinute));
}

/** Returns the bytes that can be recorded before the limit, and before the disk, is full. */
function calculateRemainingBytes(state: StorageState): {
  bytesUntilLimit: number;
  bytesUntilDiskFull: number;
} {
  return {
    bytesUntilLimit: state.storageLimitMb * BYTES_PER_MB - state.usedBytes,
    bytesUntilDiskFull:
      (state.diskSpace?.freeBytes ?? Infinity) - MIN_FREE_DISK_BYTES,
  };
}

/** Returns the recording time until the limit is reached or the disk is full. */
export function calculateRemainingMinutes(state: StorageState): number {
  const { bytesUntilLimit, bytesUntilDiskFull } =
    calculateRemainingBytes(state);
  return convertBytesToMinutes(
    Math.min(bytesUntilLimit, bytesUntilDiskFull),
    state,
  );
}

/** Returns the most urgent warning that applies. */
export function selectStorageWarning(
  state: StorageState,
): StorageWarning | null {
  const { autoDelete, diskSpace, protectedBytes } = state;
  const { bytesUntilLimit, bytesUntilDiskFull } =
    calculateRemainingBytes(state);
  const unprotectedCapacityBytes =
    state.storageLimitMb * BYTES_PER_MB - protectedBytes;
  const isBelowThreshold = (bytes: number): boolean =>
    convertBytesToMinutes(bytes, state) < WARNING_THRESHOLD_MIN;

  if (diskSpace && isDiskFull(diskSpace)) {
    return 'disk_full';
  }
  const canFillDisk =
    !autoDelete ||
    unprotectedCapacityBytes < 0 ||
    bytesUntilDiskFull < bytesUntilLimit;
  if (canFillDisk && isBelowThreshold(bytesUntilDiskFull)) {
    return 'disk_nearly_full';
  }
  if (unprotectedCapacityBytes < 0) {
    return 'protected_over_limit';
  }
  if (!autoDelete && bytesUntilLimit < 0) {
    return 'over_limit';
  }
  if (protectedBytes > 0 && isBelowThreshold(unprotectedCapacityBytes)) {
    return 'protected_near_limit';
  }
  return null;
}
