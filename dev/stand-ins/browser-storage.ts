import { clear, createStore, promisifyRequest } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/core/interfaces/key-value-storage.interface';
import {
  createObservable,
  type Observable,
} from '../../src/core/state/observable';

/** One phone's disk, in IndexedDB. */
export interface BrowserDisk {
  /** Returns the entries under `prefix` in key order, with `prefix` removed from each key. */
  readEntries<Value>(prefix: string): Promise<[string, Value][]>;
  /** Runs `write` in one transaction, and resolves once it is committed. */
  writeEntries(write: (store: IDBObjectStore) => void): Promise<void>;
  pendingWrites: ReadonlySet<Promise<void>>;
  eraseDisk(): Promise<void>;
}

export function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function openBrowserDisk(phoneId: string): BrowserDisk {
  const runTransaction = createStore(`clearmile-phone-${phoneId}`, 'disk');
  const pendingWrites = new Set<Promise<void>>();

  return {
    pendingWrites,
    eraseDisk: () => clear(runTransaction),
    readEntries: prefix =>
      runTransaction('readonly', async store => {
        const [keys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(createPrefixRange(prefix))),
          promisifyRequest(store.getAll(createPrefixRange(prefix))),
        ]);
        return keys.map((key, index) => [
          String(key).slice(prefix.length),
          values[index],
        ]);
      }),
    writeEntries(write) {
      const commit: Promise<void> = runTransaction('readwrite', store => {
        write(store);
        return promisifyRequest<void>(store.transaction);
      }).finally(() => pendingWrites.delete(commit));
      pendingWrites.add(commit);
      return commit;
    },
  };
}

/** A namespace of localStorage. `clearItems` also clears the namespaces below it. */
export function openBrowserStorage(
  phoneId: string,
  ...names: string[]
): KeyValueStorage {
  const prefix = `${[`clearmile-phone-${phoneId}`, ...names].join('/')}/`;
  return {
    getItem: key => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: key => localStorage.removeItem(prefix + key),
    clearItems: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key)),
  };
}

export function createStoredObservable<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): Observable<Value> {
  const storedJson = storage.getItem(key);
  const observable = createObservable<Value>(
    storedJson === null ? defaultValue : JSON.parse(storedJson),
  );
  observable.subscribe(value => storage.setItem(key, JSON.stringify(value)));
  return observable;
}
