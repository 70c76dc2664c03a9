import { memoize } from 'es-toolkit/function';

import type {
  KeyValueStorage,
  KeyValueStorageFactory,
} from '../../src/core/interfaces/key-value-storage.interface';

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
    clearItems: () => items.clear(),
  };
}

export function createFakeKeyValueStorage(): KeyValueStorageFactory {
  return {
    openStorage: memoize((_storageId: string) => createMemoryStorage()),
  };
}
