import { APP_SCHEME } from '@aulario/contract';
import type { Device, Unsubscribe } from '../../src/types/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { KEYSTORE_KEY } from './devState';

function listen(events: string[], listener: () => void): Unsubscribe {
  events.forEach(event => window.addEventListener(event, listener));
  return () =>
    events.forEach(event => window.removeEventListener(event, listener));
}

/** `#/transcript` stands in for `aulario://transcript`, and is used up like one. */
function takeLink(): string | null {
  const { hash, pathname, search } = window.location;
  window.history.replaceState(null, '', pathname + search);
  return hash.startsWith('#/') ? APP_SCHEME + hash.slice(2) : null;
}

const storage: Device['storage'] = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const browserDevice: Device = {
  ...browserFiles,
  name: 'Browser preview',
  locale: navigator.language,
  storage,
  DatePicker: BrowserDatePicker,
  copyText: text => navigator.clipboard.writeText(text),
  openAddress: async url => window.open(url) !== null,

  keystore: {
    read: () => storage.getItem(KEYSTORE_KEY),
    write: refreshToken => storage.setItem(KEYSTORE_KEY, refreshToken),
    clear: () => storage.removeItem(KEYSTORE_KEY),
  },

  connectivity: {
    subscribe: listener => {
      listener(navigator.onLine);
      return listen(['online', 'offline'], () => listener(navigator.onLine));
    },
  },

  links: {
    initial: async () => takeLink(),
    subscribe: listener =>
      listen(['hashchange'], () => {
        const link = takeLink();
        if (link) {
          listener(link);
        }
      }),
  },

  // A page has no alerts that outlive it, so these go to the console.
  alerts: {
    askPermission: async () => true,
    show: async alert => console.info('Alert', alert),
    schedule: async alerts => console.info('Scheduled alerts', alerts),
    clear: async () => {},
    onOpen: () => () => {},
  },
};
