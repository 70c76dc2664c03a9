import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../interfaces/permissions.interface';

type DevicePermissionName = Exclude<PermissionName, 'notifications'>;

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_10_API_LEVEL = 29;

/** The permissions of a list are requested together, and the first one decides the status. */
function listNativePermissions(name: DevicePermissionName): Permission[] {
  if (Platform.OS === 'android') {
    const location = [
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ];
    const hasBackgroundPermission = Platform.Version >= ANDROID_10_API_LEVEL;
    return {
      location,
      backgroundLocation: hasBackgroundPermission
        ? [ANDROID.ACCESS_BACKGROUND_LOCATION]
        : location,
      camera: [ANDROID.CAMERA],
      microphone: [ANDROID.RECORD_AUDIO],
    }[name];
  }
  return {
    location: [IOS.LOCATION_WHEN_IN_USE],
    backgroundLocation: [IOS.LOCATION_ALWAYS],
    camera: [IOS.CAMERA],
    microphone: [IOS.MICROPHONE],
  }[name];
}

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function resolveStatus(
  name: DevicePermissionName,
  queryStatuses: typeof checkMultiple,
): Promise<PermissionStatus> {
  const nativePermissions = listNativePermissions(name);
  const nativeStatuses = await queryStatuses(nativePermissions);
  const status = STATUS_BY_NATIVE_STATUS[nativeStatuses[nativePermissions[0]]];
  const isApproximateOnly =
    Platform.OS === 'ios' &&
    name === 'location' &&
    status === 'granted' &&
    (await checkLocationAccuracy()) === 'reduced';
  return isApproximateOnly ? 'blocked' : status;
}

export const permissions: Permissions = {
  checkPermission: async name =>
    name === 'notifications'
      ? STATUS_BY_NATIVE_STATUS[(await checkNotifications()).status]
      : resolveStatus(name, checkMultiple),
  requestPermission: async name =>
    name === 'notifications'
      ? STATUS_BY_NATIVE_STATUS[
          (await requestNotifications(['alert', 'sound'])).status
        ]
      : resolveStatus(name, requestMultiple),
  openSettings: () => openSettings('application'),
};
