import { routes, type SectionEvaluation } from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { inTerm, type TermChoice } from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listSectionEvaluations, getSectionEvaluation } = routes.evaluations;

export function useTermResults(
  choice: TermChoice,
  filters: { search?: string; mine?: boolean },
): PagedList<SectionEvaluation> {
  return inTerm(
    choice,
    useApiList(
      listSectionEvaluations,
      choice.term && { query: { termId: choice.term.id, ...filters } },
    ),
  );
}

export function useSectionResults(id: string): Loadable<SectionEvaluation> {
  return useApiQuery(getSectionEvaluation, { params: { id } });
}
