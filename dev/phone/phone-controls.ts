import type { LocalNotification } from '../../src/core/interfaces/notifications.interface';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/core/interfaces/permissions.interface';
import type { SqlValue } from '../../src/core/interfaces/sqlite.interface';
import type { Unsubscribe } from '../../src/core/interfaces/subscription.interface';
import type { PermissionStatuses } from '../../test/fakes/permissions.fake';
import type { Manoeuvre } from '../simulation/route';
import type { PhoneSettings } from './phone-settings';
import { encodeSetup, type PhoneSetup } from './phone-setup';
import type { SimulatedPhone } from './simulated-phone';

export interface PhoneStatus {
  settings: PhoneSettings;
  permissions: PermissionStatuses;
  permissionAnswers: PermissionStatuses;
  /** How often the app has opened the system settings since its launch. */
  openSettingsCount: number;
  isForeground: boolean;
  isTracking: boolean;
  notifications: LocalNotification[];
}

/** What the control panel and the end-to-end tests can do to a phone, from outside the app. */
export interface PhoneControls {
  getStatus(): PhoneStatus;
  subscribeToStatus(listener: (status: PhoneStatus) => void): Unsubscribe;
  updateSettings(changes: Partial<PhoneSettings>): void;
  /** `answer` is the reply to the app's next request, and defaults to `status`. */
  setPermission(
    name: PermissionName,
    status: PermissionStatus,
    answer?: PermissionStatus,
  ): void;
  setForeground(isForeground: boolean): void;
  queueManoeuvre(manoeuvre: Manoeuvre): void;
  getNowMs(): number;
  setNowMs(nowMs: number): void;
  advanceTime(durationMs: number): Promise<void>;
  /** Queries the signed-in account's database. The app is not told of a write. */
  executeSql(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
  listFiles(): string[];
  /** Kills the app and launches it again. */
  relaunchApp(setup?: PhoneSetup): void;
}

declare global {
  interface Window {
    phone?: PhoneControls;
  }
}

export function createPhoneControls({
  adapters,
  drive,
  settings,
}: SimulatedPhone): PhoneControls {
  const { appLifecycle, clock, location, notifications, permissions } =
    adapters;
  const statusSources = [
    settings,
    permissions.statuses,
    permissions.answers,
    permissions.openSettingsCount,
    appLifecycle.isForeground,
    location.trackingOptions,
    notifications.displayed,
  ];

  function getStatus(): PhoneStatus {
    const tracking = location.trackingOptions.getValue();
    return {
      settings: settings.getValue(),
      permissions: permissions.statuses.getValue(),
      permissionAnswers: permissions.answers.getValue(),
      openSettingsCount: permissions.openSettingsCount.getValue(),
      isForeground: appLifecycle.isForeground.getValue(),
      isTracking: tracking !== null,
      notifications: [
        ...(tracking ? [{ id: 'tracking', ...tracking.notification }] : []),
        ...notifications.displayed.getValue(),
      ],
    };
  }

  return {
    getStatus,
    subscribeToStatus(listener) {
      const subscriptions = statusSources.map(source =>
        source.subscribe(() => listener(getStatus())),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    updateSettings: changes =>
      settings.setValue({ ...settings.getValue(), ...changes }),
    setPermission: permissions.setStatus,
    setForeground: appLifecycle.isForeground.setValue,
    queueManoeuvre: drive.queueManoeuvre,
    getNowMs: clock.getNowMs,
    setNowMs: clock.setNowMs,
    advanceTime: clock.advanceTime,
    listFiles: adapters.fileSystem.listFiles,
    executeSql(sql, params = []) {
      const driver = adapters.sqlite.getLatestDriver();
      if (!driver) {
        throw new Error('executeSql requires a signed-in account');
      }
      return driver.executeQuery({ sql, params });
    },
    relaunchApp(setup = {}) {
      history.replaceState(null, '', encodeSetup(setup));
      window.location.reload();
    },
  };
}
