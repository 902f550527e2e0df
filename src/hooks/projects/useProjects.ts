import {
  MIN_NAME_SEARCH,
  routes,
  type BudgetTotal,
  type PossibleMember,
  type Project,
  type ProjectQuery,
  type ProjectSummary,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { loaded, mapLoadable } from '../loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listProjects, getProject, sumBudgets, findMembers } = routes.projects;

export function useProjects(query: ProjectQuery): PagedList<ProjectSummary> {
  return useApiList(listProjects, { query });
}

export function useProject(id: string): Loadable<Project> {
  return useApiQuery(getProject, { params: { id } });
}

export function useBudgets(): Loadable<BudgetTotal[]> {
  return mapLoadable(useApiQuery(sumBudgets, {}), ({ items }) => items);
}

/** `isSearching` is false, and the list empty, until enough of a name is typed. */
export function usePossibleMembers(
  search = '',
): PagedList<PossibleMember> & { isSearching: boolean } {
  const isSearching = search.length >= MIN_NAME_SEARCH;
  const found = useApiList(
    findMembers,
    isSearching ? { query: { search } } : undefined,
  );
  return { ...(isSearching ? found : loaded([])), isSearching };
}
