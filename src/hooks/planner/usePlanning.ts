import {
  routes,
  type OfferedSection,
  type Term,
  type TimetablePlan,
} from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import type { OfferParams } from '../enrollment/useMyOffer';
import { following, loaded, mapLoadable } from '../loadable';
import { useCampusClock } from '../registry/useCampusClock';
import {
  useRecordChoice,
  type RecordChoice,
} from '../registry/useRecordChoice';
import { useTermChoice, useTerms, type TermChoice } from '../registry/useTerms';
import { useApiQuery } from '../useApiQuery';

/** What one student record has to plan with in one term. */
export interface Planning {
  term: Term;
  recordId: string;
  offer: OfferedSection[];
  plan: TimetablePlan | null;
}

export interface PlanningChoice {
  termChoice: TermChoice;
  recordChoice: RecordChoice;
}

/** Among the terms not yet over: one whose enrollment is open, or else the next to start. */
function usePlanningTerm(termId?: string): TermChoice {
  const { date } = useCampusClock();
  const terms = mapLoadable(useTerms(), all =>
    all.filter(
      ({ id, end, enrollOpen }) => end >= date || enrollOpen || id === termId,
    ),
  );
  const open = terms.data?.filter(term => term.enrollOpen) ?? [];
  const next = terms.data?.filter(term => term.start > date).at(-1);
  const choice = useTermChoice(termId, term =>
    open.length > 0 ? term.enrollOpen : term === next,
  );
  return { ...choice, terms };
}

/** `planning` is null for someone without a record, and while there are no terms. */
export function usePlanning(
  params: OfferParams,
): PlanningChoice & { planning: Loadable<Planning | null> } {
  const termChoice = usePlanningTerm(params.termId);
  const recordChoice = useRecordChoice(params.recordId);
  const { term, terms } = termChoice;
  const { record, records } = recordChoice;
  const scope = term && record && { term, recordId: record.id };
  const offer = useApiQuery(
    routes.enrollment.listSections,
    scope && { query: { termId: scope.term.id, recordId: scope.recordId } },
    { offline: true },
  );
  const saved = useApiQuery(
    routes.planner.getTimetablePlan,
    scope && {
      params: { id: scope.term.id },
      query: { recordId: scope.recordId },
    },
    { offline: true },
  );
  const planning: Loadable<Planning | null> = scope
    ? following(
        saved,
        mapLoadable(offer, ({ items }) => ({
          ...scope,
          offer: items,
          plan: saved.data?.plan ?? null,
        })),
      )
    : loaded(null);

  return {
    termChoice,
    recordChoice,
    planning: following(terms, following(records, planning)),
  };
}
