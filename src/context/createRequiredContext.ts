import { createContext, useContext } from 'react';

/** Creates a context and a hook that throws when no provider has supplied a value. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  Context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`${name} has no value at this point of the tree`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
