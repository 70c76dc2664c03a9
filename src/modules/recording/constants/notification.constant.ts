import type { LocalNotification } from '../../../core/interfaces/notifications.interface';

/** The notifications about a running trip replace each other. */
export const STATUS_NOTIFICATION_ID = 'recording-status';

export const TRACKING_NOTIFICATION = {
  title: 'Recording your trip',
  body: 'Open Clearmile to stop.',
};

export const STATUS_NOTIFICATIONS = {
  background: {
    title: 'Video is paused',
    body: 'Your route is still being recorded. Open Clearmile to resume video.',
  },
  idle: {
    title: "Video is paused while you're parked",
    body: 'It resumes when you drive on. The trip ends after an hour parked.',
  },
  low_disk: {
    title: 'Video has stopped',
    body: 'Your phone is almost full. Your route is still being recorded.',
  },
  location_denied: {
    title: "Your route isn't being recorded",
    body: 'Allow precise location for Clearmile in your phone’s settings.',
  },
};

export const IDLE_END_NOTIFICATION: LocalNotification = {
  id: 'recording-ended',
  title: 'Trip saved',
  body: 'You were parked for an hour, so Clearmile ended the trip.',
};
