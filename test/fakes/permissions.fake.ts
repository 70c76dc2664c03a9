import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/core/interfaces/permissions.interface';
import {
  createObservable,
  type Observable,
} from '../../src/core/state/observable';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissions extends Permissions {
  statuses: Observable<PermissionStatuses>;
  /** The user's answer to each system prompt. */
  answers: Observable<PermissionStatuses>;
  requestedNames: PermissionName[];
  openSettingsCount: Observable<number>;
  isGranted(name: PermissionName): boolean;
  /** Also sets the answer to a later prompt, which defaults to the same `status`. */
  setStatus(
    name: PermissionName,
    status: PermissionStatus,
    answer?: PermissionStatus,
  ): void;
}

export function createPermissionStatuses(
  status: PermissionStatus,
): PermissionStatuses {
  return {
    camera: status,
    location: status,
    backgroundLocation: status,
    notifications: status,
    microphone: status,
  };
}

/** Follows Android, where `checkPermission` reports a blocked permission as `denied`. */
export function createFakePermissions(
  statuses = createObservable(createPermissionStatuses('granted')),
  answers = createObservable(createPermissionStatuses('granted')),
): FakePermissions {
  const requestedNames: PermissionName[] = [];
  const openSettingsCount = createObservable(0);

  const isGranted = (name: PermissionName): boolean =>
    statuses.getValue()[name] === 'granted' &&
    (name !== 'backgroundLocation' || isGranted('location'));

  const setStatus: FakePermissions['setStatus'] = (
    name,
    status,
    answer = status,
  ) => {
    answers.setValue({ ...answers.getValue(), [name]: answer });
    statuses.setValue({ ...statuses.getValue(), [name]: status });
  };

  return {
    statuses,
    answers,
    requestedNames,
    openSettingsCount,
    isGranted,
    setStatus,
    checkPermission: async name => (isGranted(name) ? 'granted' : 'denied'),
    async requestPermission(name) {
      requestedNames.push(name);
      if (name === 'backgroundLocation' && !isGranted('location')) {
        return 'denied';
      }
      if (statuses.getValue()[name] === 'denied') {
        setStatus(name, answers.getValue()[name]);
      }
      return statuses.getValue()[name];
    },
    async openSettings() {
      openSettingsCount.setValue(openSettingsCount.getValue() + 1);
    },
  };
}
