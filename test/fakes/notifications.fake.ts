import type {
  LocalNotification,
  Notifications,
} from '../../src/core/interfaces/notifications.interface';
import {
  createObservable,
  type ReadonlyObservable,
} from '../../src/core/state/observable';
import type { FakePermissions } from './permissions.fake';

export interface FakeNotifications extends Notifications {
  displayed: ReadonlyObservable<LocalNotification[]>;
}

/** Without the notifications permission nothing is displayed, and no error is raised. */
export function createFakeNotifications(
  permissions: FakePermissions,
): FakeNotifications {
  const displayed = createObservable<LocalNotification[]>([]);
  const listOthers = (id: string): LocalNotification[] =>
    displayed.getValue().filter(notification => notification.id !== id);

  return {
    displayed,
    async showNotification(notification) {
      if (permissions.isGranted('notifications')) {
        displayed.setValue([...listOthers(notification.id), notification]);
      }
    },
    cancelNotification: async id => displayed.setValue(listOthers(id)),
  };
}
