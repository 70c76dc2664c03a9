import notifee, { AndroidImportance } from '@notifee/react-native';

import type { Notifications } from '../interfaces/notifications.interface';

export const notifications: Notifications = {
  async showNotification(notification) {
    const channelId = await notifee.createChannel({
      id: 'recording-alerts',
      name: 'Recording alerts',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      ...notification,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },
  cancelNotification: id => notifee.cancelNotification(id),
};
