import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { SessionStatus } from '../services/session';
import { useServices } from './useServices';

/** Starts the services, and keeps them told of the network and the foreground. */
export function useStartup(): SessionStatus {
  const { device, session, start } = useServices();

  useEffect(() => {
    const stopListening = device.connectivity.subscribe(online =>
      onlineManager.setOnline(online),
    );
    const foreground = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    void start();
    return () => {
      stopListening();
      foreground.remove();
    };
  }, [device, start]);

  return useSyncExternalStore(session.subscribe, session.status);
}
