import {
  routes,
  type DegreeProgress,
  type OfferedSection,
  type Term,
  type TimetablePlan,
} from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import type { OfferParams } from '../enrollment/useMyOffer';
import { following, loaded, mapLoadable, together } from '../loadable';
import { useMyProgress } from '../progress/useProgress';
import { useCampusClock } from '../registry/useCampusClock';
import { useComingTerm } from '../registry/useComingTerm';
import {
  useRecordChoice,
  type RecordChoice,
} from '../registry/useRecordChoice';
import type { TermChoice } from '../registry/useTerms';
import { useApiQuery } from '../useApiQuery';

/** What one student record has to plan with in one term. */
export interface Planning {
  term: Term;
  recordId: string;
  offer: OfferedSection[];
  plan: TimetablePlan | null;
  progress: DegreeProgress;
}

export interface PlanningChoice {
  termChoice: TermChoice;
  recordChoice: RecordChoice;
}

/** It offers only the terms not yet over. */
function usePlanningTerm(termId?: string): TermChoice {
  const { date } = useCampusClock();
  const choice = useComingTerm(termId);
  const terms = mapLoadable(choice.terms, all =>
    all.filter(
      ({ id, end, enrollOpen }) => end >= date || enrollOpen || id === termId,
    ),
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
  const progress = useMyProgress(recordChoice);
  const planning: Loadable<Planning | null> = scope
    ? following(
        saved,
        mapLoadable(together(progress, offer), ([degree, { items }]) => ({
          ...scope,
          offer: items,
          plan: saved.data?.plan ?? null,
          progress: degree,
        })),
      )
    : loaded(null);

  return {
    termChoice,
    recordChoice,
    planning: following(terms, following(records, planning)),
  };
}
