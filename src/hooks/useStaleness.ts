import { notifyManager, type Query } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { refusalIn } from '../services/apiError';
import { useOnline } from './useOnline';
import { useServices } from './useServices';

interface Staleness {
  cause: 'offline' | 'unreachable';
  /** When the oldest thing on screen was fetched. */
  fetchedAt?: number;
}

const FRESH = -1;

const hasFailed = ({ state }: Query): boolean =>
  state.error !== null && !refusalIn(state.error);

/** Follows one fact about the queries on screen. */
function useActiveQueries<Fact extends number | boolean>(
  read: (queries: Query[]) => Fact,
): Fact {
  const cache = useServices().queryClient.getQueryCache();
  return useSyncExternalStore(
    useCallback(
      listener => cache.subscribe(notifyManager.batchCalls(listener)),
      [cache],
    ),
    () => read(cache.findAll({ type: 'active' })),
  );
}

/** Whether something on screen failed to load, with nothing stored to show instead. */
export function useHasMissingData(): boolean {
  return useActiveQueries(queries =>
    queries.some(query => query.state.data === undefined && hasFailed(query)),
  );
}

/** Why the screen shows stored data instead of the server's, if it does. */
export function useStaleness(): Staleness | undefined {
  const online = useOnline();
  const fetchedAt = useActiveQueries(queries => {
    const shown = queries.filter(
      query => query.state.data !== undefined && !query.meta?.ambient,
    );
    const stale = online ? shown.filter(hasFailed) : shown;
    return stale.length > 0
      ? Math.min(...stale.map(query => query.state.dataUpdatedAt))
      : FRESH;
  });

  if (fetchedAt === FRESH) {
    return online ? undefined : { cause: 'offline' };
  }
  return { cause: online ? 'unreachable' : 'offline', fetchedAt };
}
