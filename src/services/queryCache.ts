import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import type { DeviceStorage } from '../types/device';

export interface QueryTraits extends Record<string, unknown> {
  /** Kept on the phone, for reading without a network. */
  offline?: boolean;
  /** Not what a screen is about, so left out of its "last updated". */
  ambient?: boolean;
  /** Never differs, so it is not read again after a write or a refresh. */
  unchanging?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryTraits;
  }
}

export interface QueryCache {
  client: QueryClient;
  restore(): Promise<void>;
  wipe(): Promise<void>;
}

export const CACHE_KEY = 'aulario.cache';

/** A screen that opens within this time of a reply does not ask again. */
export const FRESH_MS = 5000;

const isKept = (query: Query): boolean =>
  query.meta?.offline === true && query.state.data !== undefined;

// What is stored is the last good reply, whatever has failed since.
function withoutFailures(stored: PersistedClient): PersistedClient {
  const queries = stored.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success' as const,
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return { ...stored, clientState: { queries, mutations: [] } };
}

export function createQueryCache(storage: DeviceStorage): QueryCache {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: FRESH_MS },
      // A write is never queued: without a network it fails where the person sees it.
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  const persister = createAsyncStoragePersister({
    storage,
    key: CACHE_KEY,
    throttleTime: 0,
    serialize: stored => JSON.stringify(withoutFailures(stored)),
  });
  // Another release may expect other shapes, so it starts with an empty cache.
  const persistence = { queryClient: client, persister, buster: version };
  const save = (): Promise<void> =>
    persistQueryClientSave({
      ...persistence,
      dehydrateOptions: { shouldDehydrateQuery: isKept },
    });

  client.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      isKept(event.query)
    ) {
      void save();
    }
  });

  return {
    client,
    restore: () =>
      persistQueryClientRestore({ ...persistence, maxAge: Infinity }),
    wipe: () => {
      client.clear();
      // Saving nothing, unlike removing, also comes after a save that is under way.
      return save();
    },
  };
}
