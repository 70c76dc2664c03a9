import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import { formatDuration } from '../../../shared/utils/time-format.util';
import type { WatchState } from '../interfaces/watch.interface';

export interface WatchNotice {
  /** Null shows an activity indicator. */
  icon: IconName | null;
  tone: Tone;
  title: string;
  message: string;
}

/** Returns what covers the video, or null while the video is live or no longer shown. */
export function describeWatchState(
  { status, staleAgeS }: WatchState,
  hasFrame: boolean,
): WatchNotice | null {
  const ageMessage =
    staleAgeS === null
      ? "The stream couldn't be reached."
      : `Last ${hasFrame ? 'picture' : 'update'} ${formatDuration(staleAgeS)} ago`;

  switch (status) {
    case 'connecting':
      return {
        icon: null,
        tone: 'primary',
        title: 'Connecting…',
        message: "Waiting for the driver's phone.",
      };
    case 'reconnecting':
      return {
        icon: null,
        tone: 'warning',
        title: 'Reconnecting…',
        message: ageMessage,
      };
    case 'camera_paused':
      return {
        icon: 'pause',
        tone: 'warning',
        title: 'Camera paused',
        message: 'Speed and position are still live.',
      };
    case 'gps_only':
      return {
        icon: 'videocam-off-outline',
        tone: 'primary',
        title: 'No video from this drive',
        message: 'Speed and position are live.',
      };
    case 'connection_lost':
      return {
        icon: 'cloud-offline-outline',
        tone: 'danger',
        title: 'Connection lost',
        message: ageMessage,
      };
    default:
      return null;
  }
}
