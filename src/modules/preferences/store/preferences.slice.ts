import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit/object';

import type {
  Preferences,
  PreferencesState,
  SyncedPreferences,
} from '../interfaces/preferences.interface';

const SYNCED_KEYS: (keyof SyncedPreferences)[] = [
  'units',
  'sensitivity',
  'speedCapKmh',
  'isAlertSoundEnabled',
];

/** Regions whose road signs give miles. */
const IMPERIAL_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM'];

export function createInitialPreferencesState(
  countryCode = '',
): PreferencesState {
  return {
    values: {
      units: IMPERIAL_COUNTRY_CODES.includes(countryCode)
        ? 'imperial'
        : 'metric',
      sensitivity: 'normal',
      speedCapKmh: null,
      isAlertSoundEnabled: true,
      activeVehicleId: null,
      hasSeenPermissions: false,
      quality: '720p',
      isAudioEnabled: false,
      storageLimitMb: 4000,
      autoDelete: true,
      isBackupEnabled: false,
      backupWifiOnly: true,
    },
    pendingChanges: {},
  };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: createInitialPreferencesState(),
  reducers: {
    updatePreferences(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.values, payload);
      Object.assign(state.pendingChanges, pick(payload, SYNCED_KEYS));
    },
    /** A value that changed again while the request was in flight stays pending. */
    confirmPushedPreferences(
      state,
      { payload }: PayloadAction<Partial<SyncedPreferences>>,
    ) {
      for (const key of SYNCED_KEYS) {
        if (state.pendingChanges[key] === payload[key]) {
          delete state.pendingChanges[key];
        }
      }
    },
    applyPulledPreferences(
      state,
      { payload }: PayloadAction<Partial<SyncedPreferences>>,
    ) {
      Object.assign(
        state.values,
        pick(payload, SYNCED_KEYS),
        state.pendingChanges,
      );
    },
  },
});
