import { useSyncExternalStore } from 'react';

import type { ReadonlyObservable } from './observable';

export function useObservable<Value>(
  observable: ReadonlyObservable<Value>,
): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders only when the selection changes. `select` must not create an object. */
export function useObservableSelector<Value, Selection>(
  observable: ReadonlyObservable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(observable.subscribe, () =>
    select(observable.getValue()),
  );
}
