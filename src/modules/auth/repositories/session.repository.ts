import type { KeyValueStorageFactory } from '../../../core/interfaces/key-value-storage.interface';
import type { SessionState } from '../interfaces/session.interface';

const STORAGE_ID = 'session';
const STATE_KEY = 'state';
const PENDING_WIPE_KEY = 'pendingWipeAccountId';

export interface SessionRepository {
  /** Returns null until the first sign-in after an install. */
  readState(): SessionState | null;
  writeState(state: SessionState): void;
  /** Returns the id of an account whose local data is not completely deleted yet. */
  readPendingWipe(): string | null;
  writePendingWipe(accountId: string): void;
  clearPendingWipe(): void;
}

export function createSessionRepository(
  keyValueStorage: KeyValueStorageFactory,
): SessionRepository {
  const storage = keyValueStorage.openStorage(STORAGE_ID);
  return {
    readState: () => JSON.parse(storage.getItem(STATE_KEY) ?? 'null'),
    writeState: state => storage.setItem(STATE_KEY, JSON.stringify(state)),
    readPendingWipe: () => storage.getItem(PENDING_WIPE_KEY),
    writePendingWipe: accountId => storage.setItem(PENDING_WIPE_KEY, accountId),
    clearPendingWipe: () => storage.removeItem(PENDING_WIPE_KEY),
  };
}
