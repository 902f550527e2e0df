import {
  application,
  routes,
  type Application,
  type ApplicationCount,
  type ApplicationState,
} from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { useCampusClock } from '../registry/useCampusClock';
import {
  inTerm,
  useTermChoice,
  useTerms,
  type TermChoice,
} from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listApplications, countApplications } = routes.admissions;

/** At first the term that takes applications, or else the next, since review outlasts the window. */
export function useReviewTerm(initialId?: string): TermChoice {
  const today = useCampusClock().date;
  const soonestFirst = [...(useTerms().data ?? [])].reverse();
  const intake =
    soonestFirst.find(term => term.admissionsOpen) ??
    soonestFirst.find(term => term.start > today);
  return useTermChoice(initialId, term => term.id === intake?.id);
}

interface ReviewQueue {
  list: PagedList<Application>;
  /** In the flow's order: the states that have applications, and the one chosen. */
  counts: ApplicationCount[];
}

export function useReviewQueue(
  choice: TermChoice,
  filters: { search?: string; programId?: string; state?: ApplicationState },
): ReviewQueue {
  const { term } = choice;
  const scope = term && { termId: term.id, programId: filters.programId };
  const list = useApiList(
    listApplications,
    scope && { query: { ...filters, ...scope } },
  );
  const counted = useApiQuery(countApplications, scope && { query: scope }).data
    ?.items;

  return {
    list: inTerm(choice, list),
    counts: application.shape.state.options
      .map(
        state =>
          counted?.find(each => each.state === state) ?? { state, count: 0 },
      )
      .filter(({ state, count }) => count > 0 || state === filters.state),
  };
}
