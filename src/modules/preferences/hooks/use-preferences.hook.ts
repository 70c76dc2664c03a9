import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type {
  Preferences,
  PreferencesState,
} from '../interfaces/preferences.interface';
import { preferencesSlice } from '../store/preferences.slice';

export function usePreferences(): Preferences {
  return useSelector(
    (state: { preferences: PreferencesState }) => state.preferences.values,
  );
}

export function useUpdatePreferences(): (
  changes: Partial<Preferences>,
) => void {
  const dispatch = useDispatch();
  return useCallback(
    changes => {
      dispatch(preferencesSlice.actions.updatePreferences(changes));
    },
    [dispatch],
  );
}
