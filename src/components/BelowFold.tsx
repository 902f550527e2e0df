import { Children, useDeferredValue, type ReactNode } from 'react';

/** For a long screen that is not a list: what starts out of sight is drawn once the rest shows. */
export function BelowFold({
  inSight = 0,
  children,
}: {
  /** How many of its first children show without scrolling. */
  inSight?: number;
  children: ReactNode;
}): ReactNode {
  const isWhole = useDeferredValue(true, false);
  return Children.toArray(children).slice(0, isWhole ? undefined : inSight);
}
