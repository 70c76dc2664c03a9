import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorageFactory } from '../interfaces/key-value-storage.interface';

export const keyValueStorage: KeyValueStorageFactory = {
  openStorage(storageId) {
    const storage = createMMKV({ id: storageId });
    return {
      getItem: key => storage.getString(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
      removeItem: key => storage.remove(key),
      clearItems: () => storage.clearAll(),
    };
  },
};
