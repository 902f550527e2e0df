import {
  matchesSearch,
  routes,
  type LegalCase,
  type LegalCaseQuery,
  type LegalCaseSummary,
  type LegalNote,
  type PersonRef,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

// None of these is marked `offline`: nothing about a case is stored on the phone.
const { listCases, getCase, listNotes, listOfficers } = routes.legal;

export function useLegalCases(
  query: LegalCaseQuery,
): PagedList<LegalCaseSummary> {
  return useApiList(listCases, { query });
}

export function useLegalCase(id: string): Loadable<LegalCase> {
  return useApiQuery(getCase, { params: { id } });
}

export function useLegalNotes(id: string): PagedList<LegalNote> {
  return useApiList(listNotes, { params: { id }, query: { limit: 10 } });
}

export function useLegalOfficers(search: string): Loadable<PersonRef[]> {
  return mapLoadable(useApiQuery(listOfficers, {}), ({ items }) =>
    items.filter(({ fullName }) => matchesSearch(search, [fullName])),
  );
}
