import { createContext, useContext, type Context } from 'react';

/** A context with no default, and a hook that insists on its provider. */
export function requiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useRequired(): Value {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`${name} is not provided here`);
    }
    return value;
  }
  return [context, useRequired];
}
