import { routes, type Application, type Term } from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useTerms } from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useDataAddress } from '../useDataAddress';

const { listMyApplications, getApplication, getPhoto } = routes.admissions;

export function useMyApplications(limit?: number): PagedList<Application> {
  return useApiList(listMyApplications, { query: { limit } });
}

export function useApplication(id: string): Loadable<Application> {
  return useApiQuery(getApplication, { params: { id } });
}

export function useDocumentPhoto(id: string): Loadable<string> {
  return useDataAddress(
    useApiQuery(getPhoto, { params: { id } }, { unchanging: true }),
  );
}

/** The terms that take applications, the nearest first. */
export function useAdmissionTerms(): Loadable<Term[]> {
  return mapLoadable(useTerms(), terms =>
    terms.filter(term => term.admissionsOpen).reverse(),
  );
}
