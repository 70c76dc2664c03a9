import { bindActionCreators, type Store } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../core/interfaces/subscription.interface';
import type {
  Preferences,
  PreferencesState,
  SyncedPreferences,
} from './interfaces/preferences.interface';
import { preferencesSlice } from './store/preferences.slice';

/** Access to the preferences from outside React. */
export interface PreferenceServices {
  getPreferences(): Preferences;
  getPendingChanges(): Partial<SyncedPreferences>;
  subscribe(listener: () => void): Unsubscribe;
  updatePreferences(changes: Partial<Preferences>): void;
  confirmPushedPreferences(changes: Partial<SyncedPreferences>): void;
  applyPulledPreferences(values: Partial<SyncedPreferences>): void;
}

export function createPreferenceServices(
  store: Store<{ preferences: PreferencesState }>,
): PreferenceServices {
  return {
    getPreferences: () => store.getState().preferences.values,
    getPendingChanges: () => store.getState().preferences.pendingChanges,
    subscribe: store.subscribe,
    ...bindActionCreators(preferencesSlice.actions, store.dispatch),
  };
}
