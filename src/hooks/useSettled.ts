import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The value, once it has stopped changing. The next keystroke may interrupt what it redraws. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setSettled(value)),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
