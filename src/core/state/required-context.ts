import { createContext, type Provider, useContext } from 'react';

/** Returns a provider, and a hook that throws outside it. */
export function createRequiredContext<Value>(
  name: string,
): [Provider<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name}Provider is missing above this component`);
    }
    return value;
  }

  return [context.Provider, useRequiredValue];
}
