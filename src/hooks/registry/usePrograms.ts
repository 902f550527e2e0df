import { routes, type Program } from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { useApiList } from '../useApiQuery';

export function usePrograms(query: {
  search?: string;
  mine?: boolean;
}): PagedList<Program> {
  return useApiList(routes.registry.listPrograms, { query });
}
