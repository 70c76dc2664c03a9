import type { PermissionName } from '../../../core/interfaces/permissions.interface';
import type { IconName } from '../../../shared/components';

export interface PermissionDescription {
  name: PermissionName;
  icon: IconName;
  title: string;
  purpose: string;
}

export const PERMISSIONS: readonly PermissionDescription[] = [
  {
    name: 'location',
    icon: 'navigate-outline',
    title: 'Precise location',
    purpose: 'Needed for your route, speed and score',
  },
  {
    name: 'camera',
    icon: 'videocam-outline',
    title: 'Camera',
    purpose: 'Records the road ahead',
  },
  {
    name: 'backgroundLocation',
    icon: 'map-outline',
    title: 'Background location',
    purpose: 'Keeps the trip going when you switch apps',
  },
  {
    name: 'notifications',
    icon: 'notifications-outline',
    title: 'Notifications',
    purpose: 'Tells you if recording stops',
  },
  {
    name: 'microphone',
    icon: 'mic-outline',
    title: 'Microphone',
    purpose: 'Optional. Adds sound to your video',
  },
];
