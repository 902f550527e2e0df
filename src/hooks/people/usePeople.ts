import { routes, type PersonSummary, type Role } from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { useApiList } from '../useApiQuery';

export function usePeople(query: {
  search?: string;
  role?: Role;
}): PagedList<PersonSummary> {
  return useApiList(routes.people.listPeople, { query });
}
