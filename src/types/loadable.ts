/** What a screen needs to know of a query. A TanStack query result fits it. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Waiting for a network. */
  isPaused: boolean;
}

export interface PagedList<Item> extends Loadable<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

/** A write under way, or at rest. A TanStack mutation result fits it. */
export interface WriteState {
  isPending: boolean;
}
