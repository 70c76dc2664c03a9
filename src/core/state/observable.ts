import type { Unsubscribe } from '../interfaces/subscription.interface';

export interface ReadonlyObservable<Value> {
  getValue(): Value;
  /** `listener` is called on each change, and not with the current value. */
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface Observable<Value> extends ReadonlyObservable<Value> {
  setValue(value: Value): void;
}

/** Holds the state of a service that lives outside React. */
export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (!Object.is(value, currentValue)) {
        currentValue = value;
        [...listeners].forEach(listener => listener(currentValue));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
