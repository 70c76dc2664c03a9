import type { IconName } from '../../../shared/components';
import type { RecordingNotice } from '../utils/recording-notice.util';

interface NoticePresentation {
  icon: IconName;
  tone: 'warning' | 'danger' | 'primary';
  title: string;
  message: string;
  /** A shortcut to the screen on which the cause can be removed. */
  action?: 'settings' | 'storage';
}

export const NOTICE_PRESENTATION: Record<RecordingNotice, NoticePresentation> =
  {
    unsaved: {
      icon: 'alert-circle',
      tone: 'danger',
      title: "Couldn't finish saving this trip",
      message: 'Free some space, then tap Save trip.',
      action: 'storage',
    },
    location_denied: {
      icon: 'location',
      tone: 'danger',
      title: 'Location access is off',
      message: "Your route isn't being recorded.",
      action: 'settings',
    },
    restarting: {
      icon: 'videocam-off',
      tone: 'warning',
      title: 'Video was interrupted',
      message: 'It will restart by itself. Your trip continues.',
    },
    low_disk: {
      icon: 'videocam-off',
      tone: 'danger',
      title: 'Video stopped: your phone is full',
      message: 'Your route and score are still recorded.',
    },
    camera_denied: {
      icon: 'videocam-off',
      tone: 'warning',
      title: 'Camera access is off',
      message: 'Recording your route without video.',
      action: 'settings',
    },
    idle: {
      icon: 'pause-circle',
      tone: 'primary',
      title: "Video is paused while you're parked",
      message: 'It resumes when you drive on.',
    },
    write_failing: {
      icon: 'alert-circle',
      tone: 'danger',
      title: 'Having trouble saving your route',
      message: 'Keep Clearmile open. It will keep trying.',
    },
    gps_lost: {
      icon: 'navigate-outline',
      tone: 'warning',
      title: 'No GPS signal',
      message: 'Video is still recording.',
    },
    audio_unavailable: {
      icon: 'mic-off',
      tone: 'warning',
      title: 'Recording without sound',
      message: 'The microphone is in use or not allowed.',
    },
    disk_nearly_full: {
      icon: 'phone-portrait-outline',
      tone: 'warning',
      title: 'Your phone is nearly full',
      message: 'Video will stop in under 30 minutes.',
    },
    protected_over_limit: {
      icon: 'lock-closed',
      tone: 'warning',
      title: 'Protected video fills your limit',
      message: 'Still recording. Check Storage after this trip.',
    },
    protected_near_limit: {
      icon: 'lock-closed',
      tone: 'warning',
      title: 'Little room for new video',
      message: 'Still recording. Check Storage after this trip.',
    },
    over_limit: {
      icon: 'film-outline',
      tone: 'warning',
      title: 'Over your video limit',
      message: 'Still recording, because auto-delete is off.',
    },
  };
