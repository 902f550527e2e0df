import type { Unsubscribe } from '../types/device';

export interface Signal {
  subscribe(listener: () => void): Unsubscribe;
  emit(): void;
}

export function createSignal(): Signal {
  const listeners = new Set<() => void>();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: () => listeners.forEach(listener => listener()),
  };
}
