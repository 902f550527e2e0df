import { termInProgress } from '@aulario/contract';
import { useCampusClock } from './useCampusClock';
import { useTermChoice, useTerms, type TermChoice } from './useTerms';

/** The term of My schedule and My grades, so that both open on the same one. */
export function useTermInProgress(initialId?: string): TermChoice {
  const usual = termInProgress(useTerms().data ?? [], useCampusClock().date);
  return useTermChoice(initialId, term => term.id === usual?.id);
}
