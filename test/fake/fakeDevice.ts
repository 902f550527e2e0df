import type { Device } from '../../src/types/device';

function emitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

/** A phone in memory. What it stores outlives an app that is started on it. */
export function fakeDevice() {
  const stored = new Map();
  const [network, links, alertTaps] = [emitter(), emitter(), emitter()];
  let online = true;
  let refreshToken = null;

  const device: Partial<Device> = {
    name: 'Test phone',
    locale: 'en-GB',
    keystore: {
      read: async () => refreshToken,
      write: async token => {
        refreshToken = token;
      },
      clear: async () => {
        refreshToken = null;
      },
    },
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
      removeItem: async key => stored.delete(key),
    },
    connectivity: {
      subscribe(listener) {
        listener(online);
        return network.subscribe(listener);
      },
    },
    links: { initial: async () => null, subscribe: links.subscribe },
    alerts: {
      askPermission: async () => true,
      show: jest.fn(),
      schedule: jest.fn(),
      clear: jest.fn(),
      onOpen: alertTaps.subscribe,
    },
    shareText: jest.fn(),
    copyText: jest.fn(),
  };

  return {
    ...device,
    stored,
    openLink: links.emit,
    tapAlert: alertTaps.emit,
    setOnline(value) {
      online = value;
      network.emit(value);
    },
  };
}
