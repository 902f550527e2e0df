import {
  offerTotals,
  routes,
  type OfferedSection,
  type OfferTotals,
} from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { following, loaded, mapLoadable } from '../loadable';
import {
  useRecordChoice,
  type RecordChoice,
} from '../registry/useRecordChoice';
import { useTermChoice, type TermChoice } from '../registry/useTerms';
import { useApiQuery } from '../useApiQuery';

export interface OfferParams {
  termId?: string;
  recordId?: string;
}

export interface MyOffer {
  termChoice: TermChoice;
  recordChoice: RecordChoice;
  sections: Loadable<OfferedSection[]>;
  totals: OfferTotals | undefined;
}

/** Until the student chooses a term, it is one whose enrollment is open. */
export function useEnrollmentTerm(termId?: string): TermChoice {
  return useTermChoice(termId, term => term.enrollOpen);
}

export function useMyOffer({ termId, recordId }: OfferParams = {}): MyOffer {
  const termChoice = useEnrollmentTerm(termId);
  const recordChoice = useRecordChoice(recordId);
  const { term, terms } = termChoice;
  const { record, records } = recordChoice;
  const input = term &&
    record && { query: { termId: term.id, recordId: record.id } };
  const offer = useApiQuery(routes.enrollment.listSections, input, {
    offline: true,
  });
  const sections = input ? mapLoadable(offer, page => page.items) : loaded([]);

  return {
    termChoice,
    recordChoice,
    sections: following(terms, following(records, sections)),
    totals: record && offer.data && offerTotals(offer.data.items, record.id),
  };
}
