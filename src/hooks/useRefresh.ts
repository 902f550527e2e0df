import { useState } from 'react';
import { useServices } from './useServices';

/** Reads again everything on screen, for a pull, a refresh action or a retry. */
export function useRefresh(): { refresh(): void; isRefreshing: boolean } {
  const { queryClient, refreshes } = useServices();
  const [isRefreshing, setRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh: () => {
      setRefreshing(true);
      refreshes.emit();
      void queryClient.invalidateQueries().finally(() => setRefreshing(false));
    },
  };
}
