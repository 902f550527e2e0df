import type { byId, Route } from '@aulario/contract';
import { useAppNavigation } from './useAppNavigation';
import { useApiWrite } from './useWrite';

type DeleteRoute = Pick<Route, 'path' | 'summary' | 'access'> & {
  method: 'DELETE';
  params: typeof byId;
};

/** Deletes the record that the screen is about, and leaves the screen. */
export function useRemoval(
  route: DeleteRoute,
  id: string,
  success: string,
): () => Promise<void> {
  const write = useApiWrite(route, {
    success,
    onDone: useAppNavigation().goBack,
  });
  return () => write.mutateAsync({ params: { id } });
}
