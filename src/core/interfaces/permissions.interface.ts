/** `location` is granted only with precise accuracy. */
export type PermissionName =
  'location' | 'camera' | 'backgroundLocation' | 'notifications' | 'microphone';

/** `denied` can be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** On Android only `requestPermission` can return `blocked`. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  /** `backgroundLocation` can be granted only after `location`. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
