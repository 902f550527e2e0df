import {
  keepsReceipt,
  routes,
  type Route,
  type RouteInput,
  type RouteResponse,
  type Tokens,
} from '@aulario/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { Device } from '../types/device';
import type { PushChannel } from '../types/pushChannel';
import type { Transport } from '../types/transport';
import { exchange, type CallInput, type Upload } from './exchange';
import { fetchTransport } from './fetchTransport';
import { createI18n, restoreLanguage } from './language';
import { createQueryCache } from './queryCache';
import { createRetryKeys } from './retryKeys';
import { createSession, type Session } from './session';
import { createSignal, type Signal } from './signal';

/** What an entry point hands to the app. */
export interface Surroundings {
  device: Device;
  serverUrl: string;
  transport?: Transport;
  pushChannel?: PushChannel;
}

export interface Services {
  device: Device;
  pushChannel?: PushChannel;
  i18n: I18n;
  session: Session;
  queryClient: QueryClient;
  /** Fires when the person asks for fresh data. */
  refreshes: Signal;
  /** The one way in which the app calls the API. */
  call<R extends Route>(
    route: R,
    input: RouteInput<R> & Upload,
  ): Promise<RouteResponse<R>>;
  /** Reads what the phone has stored. */
  start(): Promise<void>;
}

export function createServices({
  device,
  serverUrl,
  transport = fetchTransport(serverUrl),
  pushChannel,
}: Surroundings): Services {
  const i18n = createI18n(device);
  const cache = createQueryCache(device.storage);
  const withRetryKey = createRetryKeys();

  const send = (
    route: Route,
    input: CallInput,
    headers = {},
  ): Promise<unknown> =>
    exchange({ transport, serverUrl, upload: device.upload }, route, input, {
      'accept-language': i18n.language,
      ...headers,
    });
  const bearing = (token: string): object => ({
    authorization: `Bearer ${token}`,
  });

  const session = createSession({
    keystore: device.keystore,
    refresh: refreshToken =>
      send(routes.accounts.refresh, {
        body: { refreshToken },
      }) as Promise<Tokens>,
    revoke: token => send(routes.accounts.signOut, {}, bearing(token)),
    forget: () => Promise.all([cache.wipe(), device.alerts.clear()]),
  });

  function call(route: Route, input: CallInput): Promise<unknown> {
    if (route.access === 'public') {
      return send(route, input);
    }
    const sendSignedIn = (headers = {}): Promise<unknown> =>
      session.authorized(token =>
        send(route, input, { ...headers, ...bearing(token) }),
      );
    return keepsReceipt(route)
      ? withRetryKey(route, input, key =>
          sendSignedIn({ 'idempotency-key': key }),
        )
      : sendSignedIn();
  }

  return {
    device,
    pushChannel,
    i18n,
    session,
    queryClient: cache.client,
    refreshes: createSignal(),
    call: call as Services['call'],
    start: async () => {
      await Promise.allSettled([
        restoreLanguage(i18n, device),
        cache.restore(),
      ]);
      await session.restore();
    },
  };
}
