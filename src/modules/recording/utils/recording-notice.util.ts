import type { StorageWarning } from '../../storage/interfaces/storage.interface';
import type { TripStatus } from '../interfaces/recording.interface';

export type RecordingNotice =
  | 'unsaved'
  | 'location_denied'
  | 'restarting'
  | 'low_disk'
  | 'camera_denied'
  | 'idle'
  | 'write_failing'
  | 'gps_lost'
  | 'audio_unavailable'
  | Exclude<StorageWarning, 'disk_full'>;

/** Returns the most urgent notice, because a driver can read only one. */
export function selectRecordingNotice(
  { video, audio, gps, isWriteFailing }: TripStatus,
  storageWarning: StorageWarning | null,
): RecordingNotice | null {
  if (video === 'stopped') {
    return null;
  }
  if (gps === 'denied') {
    return 'location_denied';
  }
  if (video === 'restarting' || video === 'low_disk' || video === 'idle') {
    return video;
  }
  if (isWriteFailing) {
    return 'write_failing';
  }
  if (video === 'camera_denied') {
    return video;
  }
  if (gps === 'lost') {
    return 'gps_lost';
  }
  if (audio === 'unavailable') {
    return 'audio_unavailable';
  }
  return storageWarning === 'disk_full' ? null : storageWarning;
}
