import { createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import type {
  Backoff,
  PushFailure,
  SyncQueueState,
} from '../interfaces/sync.interface';

export type SyncQueueStore = Pick<
  Store<{ syncQueue: SyncQueueState }>,
  'dispatch' | 'getState'
>;

const initialState: SyncQueueState = {
  failuresByKey: {},
  backoff: null,
  lastSyncedAtMs: null,
};

/** Holds no data to sync: losing it only causes earlier retries. */
export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState,
  reducers: {
    recordFailure(
      state,
      {
        payload: { key, ...failure },
      }: PayloadAction<Omit<PushFailure, 'attemptCount'> & { key: string }>,
    ) {
      const attemptCount = (state.failuresByKey[key]?.attemptCount ?? 0) + 1;
      state.failuresByKey[key] = { ...failure, attemptCount };
    },
    clearFailures(state, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) {
        delete state.failuresByKey[key];
      }
    },
    setBackoff(state, { payload }: PayloadAction<Backoff | null>) {
      state.backoff = payload;
    },
    setLastSyncedAtMs(state, { payload }: PayloadAction<number>) {
      state.lastSyncedAtMs = payload;
    },
  },
});

export const { clearFailures, recordFailure, setBackoff, setLastSyncedAtMs } =
  syncQueueSlice.actions;
