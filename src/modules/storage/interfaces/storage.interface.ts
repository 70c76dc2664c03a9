import type { Trip, VideoSegment } from '../../../core/database/schema';

/** A segment whose file is on this phone. */
export interface LocalSegment extends Pick<
  VideoSegment,
  'id' | 'tripId' | 'startedAt' | 'sizeBytes' | 'fileStatus'
> {
  localUri: string;
  /** An incident protects the segment, or the driver protected its trip. */
  isProtected: boolean;
}

export interface StorageUsage {
  usedBytes: number;
  protectedBytes: number;
}

export type StorageWarning =
  | 'disk_full'
  | 'disk_nearly_full'
  | 'protected_over_limit'
  | 'protected_near_limit'
  | 'over_limit';

/** A segment that exists on this phone, in the cloud or in both. */
export type StoredSegment = Pick<
  VideoSegment,
  'id' | 'sizeBytes' | 'localUri' | 'state'
> &
  Pick<LocalSegment, 'isProtected'>;

export interface TripVideo {
  trip: Trip;
  segments: StoredSegment[];
}

export interface VideoDeletionOptions {
  keepsProtected: boolean;
  keepsCloudCopy: boolean;
}

/** `waiting`: backup is on, and the connection or a failure holds it back. */
export type BackupActivity = 'off' | 'waiting' | 'running';
