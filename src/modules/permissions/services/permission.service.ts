import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../core/interfaces/permissions.interface';
import { PERMISSIONS } from '../constants/permission.constant';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** Android checks a blocked permission as `denied`, so `blocked` is carried over from `knownStatuses`. */
export async function checkPermissions(
  permissions: Permissions,
  knownStatuses: Partial<PermissionStatuses> = {},
): Promise<PermissionStatuses> {
  const entries = await Promise.all(
    PERMISSIONS.map(async ({ name }) => {
      const status = await permissions.checkPermission(name);
      const isStillBlocked =
        status === 'denied' && knownStatuses[name] === 'blocked';
      return [name, isStillBlocked ? 'blocked' : status];
    }),
  );
  return Object.fromEntries(entries);
}

/** Requests `name`, preceded by `location` for `backgroundLocation`. Returns the result of each request. */
export async function requestWithPrerequisite(
  permissions: Permissions,
  name: PermissionName,
): Promise<Partial<PermissionStatuses>> {
  if (name === 'backgroundLocation') {
    const location = await permissions.requestPermission('location');
    if (location !== 'granted') {
      return { location, backgroundLocation: location };
    }
  }
  return { [name]: await permissions.requestPermission(name) };
}
