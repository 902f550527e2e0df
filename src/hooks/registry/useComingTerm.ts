import { useCampusClock } from './useCampusClock';
import { useTermChoice, useTerms, type TermChoice } from './useTerms';

/** The term that people are planning: one whose enrollment is open, or else the next to start. */
export function useComingTerm(initialId?: string): TermChoice {
  const { date } = useCampusClock();
  const terms = useTerms().data ?? [];
  const isAnyOpen = terms.some(term => term.enrollOpen);
  const next = terms.filter(term => term.start > date).at(-1);
  return useTermChoice(initialId, term =>
    isAnyOpen ? term.enrollOpen : term === next,
  );
}
