import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { toMerged } from 'es-toolkit/object';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { KeyValueStorage } from '../core/interfaces/key-value-storage.interface';
import {
  createInitialPreferencesState,
  preferencesSlice,
} from '../modules/preferences/store/preferences.slice';
import { syncQueueSlice } from '../modules/sync/store/sync-queue.slice';

const rootReducer = combineSlices(preferencesSlice, syncQueueSlice);

type RootState = ReturnType<typeof rootReducer>;

export interface AccountStore {
  store: Store<RootState>;
  persistor: Persistor;
}

/** Resolves once the persisted state is loaded. `countryCode` selects the default units. */
export function createAccountStore(
  storage: KeyValueStorage,
  countryCode: string,
): Promise<AccountStore> {
  const defaultState: RootState = {
    preferences: createInitialPreferencesState(countryCode),
    syncQueue: syncQueueSlice.getInitialState(),
  };
  const reducer = persistReducer<RootState>(
    {
      key: 'account',
      storage: {
        getItem: async key => storage.getItem(key),
        setItem: async (key, value) => storage.setItem(key, value),
        removeItem: async key => storage.removeItem(key),
      },
      // After the default timeout, redux-persist overwrites the stored state with the defaults.
      timeout: 0,
      stateReconciler: (storedState?: RootState) =>
        toMerged(defaultState, storedState ?? {}),
    },
    (state = defaultState, action) => rootReducer(state, action),
  );
  const store = configureStore({
    reducer,
    // redux-persist's actions carry functions, and Immer already freezes the state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });

  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({ store: store as unknown as Store<RootState>, persistor }),
    );
  });
}
