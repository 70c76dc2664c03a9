import type { VideoQuality } from '../../../core/interfaces/camera.interface';

/** Preferences that follow the account to every phone. */
export interface SyncedPreferences {
  units: 'metric' | 'imperial';
  sensitivity: 'low' | 'normal' | 'high';
  speedCapKmh: number | null;
  isAlertSoundEnabled: boolean;
}

/** Preferences of this phone. A pull never changes them. */
interface DevicePreferences {
  activeVehicleId: string | null;
  hasSeenPermissions: boolean;
  quality: VideoQuality;
  isAudioEnabled: boolean;
  storageLimitMb: number;
  autoDelete: boolean;
  isBackupEnabled: boolean;
  backupWifiOnly: boolean;
}

export type Preferences = SyncedPreferences & DevicePreferences;

export interface PreferencesState {
  values: Preferences;
  /** Dirty markers: the changes that the server has not confirmed. */
  pendingChanges: Partial<SyncedPreferences>;
}
