import type { Page, Route, RouteInput, RouteResponse } from '@aulario/contract';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import type { QueryTraits } from '../services/queryCache';
import type { PagedList } from '../types/loadable';
import { useServices } from './useServices';
import { ScreenFocusContext } from './useShell';

export function queryKeyOf<R extends Route>(
  route: R,
  input: RouteInput<R> | undefined,
): QueryKey {
  return [route.method, route.path, input ?? null];
}

function useSharedOptions(traits: QueryTraits): {
  meta: QueryTraits;
  enabled(): boolean;
  gcTime?: number;
  staleTime?: 'static';
} {
  return {
    meta: traits,
    enabled: useContext(ScreenFocusContext),
    ...(traits.offline && { gcTime: Infinity }),
    ...(traits.unchanging && { staleTime: 'static' }),
  };
}

/** Reads a route. It waits while `input` is undefined. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | undefined,
  traits: QueryTraits = {},
): UseQueryResult<RouteResponse<R>> {
  const { call } = useServices();
  return useQuery({
    ...useSharedOptions(traits),
    queryKey: queryKeyOf(route, input),
    queryFn: input ? () => call(route, input) : skipToken,
  });
}

type ItemOf<R extends Route> =
  RouteResponse<R> extends Page<infer Item> ? Item : never;

/** Reads a list page by page. It waits while `input` is undefined. */
export function useApiList<R extends Route>(
  route: R,
  input: (RouteInput<R> & { query?: object }) | undefined,
  traits: QueryTraits = {},
): PagedList<ItemOf<R>> {
  const { call } = useServices();
  const {
    data,
    error,
    isPaused,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  } = useInfiniteQuery({
    ...useSharedOptions(traits),
    queryKey: [...queryKeyOf(route, input), 'pages'],
    queryFn: input
      ? ({ pageParam: cursor }) =>
          call(route, {
            ...input,
            query: { ...input.query, cursor },
          }) as Promise<Page<ItemOf<R>>>
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<ItemOf<R>>) => page.nextCursor,
  });
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);
  return {
    data: items,
    error,
    isPaused,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  };
}
