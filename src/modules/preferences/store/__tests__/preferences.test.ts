import {
  createInitialPreferencesState,
  preferencesSlice,
} from '../preferences.slice';

const { updatePreferences, confirmPushedPreferences, applyPulledPreferences } =
  preferencesSlice.actions;

function reduceActions(...actions) {
  return actions.reduce(
    preferencesSlice.reducer,
    createInitialPreferencesState(),
  );
}

describe('preferences', () => {
  it.each([
    ['US', 'imperial'],
    ['GB', 'imperial'],
    ['IE', 'metric'],
    ['DE', 'metric'],
  ])('defaults the units of the region %s to %s', (countryCode, expected) => {
    expect(createInitialPreferencesState(countryCode).values.units).toBe(
      expected,
    );
  });

  it('marks only synced preferences as pending', () => {
    const state = reduceActions(
      updatePreferences({ speedCapKmh: 100, quality: '1080p' }),
    );

    expect(state.pendingChanges).toEqual({ speedCapKmh: 100 });
  });

  it('keeps a value pending when it changed again during its push', () => {
    const state = reduceActions(
      updatePreferences({ speedCapKmh: 100, sensitivity: 'low' }),
      updatePreferences({ speedCapKmh: null }),
      confirmPushedPreferences({ speedCapKmh: 100, sensitivity: 'low' }),
    );

    expect(state.pendingChanges).toEqual({ speedCapKmh: null });
  });

  it('applies a pull without overwriting a pending change', () => {
    const state = reduceActions(
      updatePreferences({ sensitivity: 'high' }),
      applyPulledPreferences({ sensitivity: 'low', units: 'imperial' }),
    );

    expect(state.values).toMatchObject({
      sensitivity: 'high',
      units: 'imperial',
    });
  });
});
