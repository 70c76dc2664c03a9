import type { Adapters } from '../../../core/interfaces/adapters.interface';
import { createSerialQueue } from '../../../core/state/serial-queue';
import {
  STATUS_NOTIFICATION_ID,
  STATUS_NOTIFICATIONS,
} from '../constants/notification.constant';
import type { TripStatus } from '../interfaces/recording.interface';

type NotificationKey = keyof typeof STATUS_NOTIFICATIONS;

function selectNotificationKey({
  video,
  gps,
}: TripStatus): NotificationKey | null {
  if (gps === 'denied' && video !== 'stopped') {
    return 'location_denied';
  }
  return video === 'background' || video === 'idle' || video === 'low_disk'
    ? video
    : null;
}

/** Returns a status listener that shows, replaces and cancels the trip's one notification. */
export function createStatusNotifier({
  crashReporter,
  notifications,
}: Adapters): (status: TripStatus) => void {
  const runSerially = createSerialQueue();
  let shownKey: NotificationKey | null = null;

  function applyNotification(key: NotificationKey | null): Promise<void> {
    return key === null
      ? notifications.cancelNotification(STATUS_NOTIFICATION_ID)
      : notifications.showNotification({
          id: STATUS_NOTIFICATION_ID,
          ...STATUS_NOTIFICATIONS[key],
        });
  }

  return status => {
    const key = selectNotificationKey(status);
    if (key !== shownKey) {
      shownKey = key;
      runSerially(() => applyNotification(key)).catch(
        crashReporter.reportError,
      );
    }
  };
}
