import { useDeferredValue, type ReactNode } from 'react';

/** For a long screen that is not a list: what starts out of sight is drawn once the rest shows. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
