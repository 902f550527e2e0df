import {
  describeReason,
  routes,
  startsAfter,
  type MyRegistration,
} from '@aulario/contract';
import { useCampusClock } from '../registry/useCampusClock';
import { useApiQuery } from '../useApiQuery';
import { useLanguage } from '../useLanguage';

/** A turn goes once the institution's clock reaches it, with no need to read again. */
export function useMyRegistration(): MyRegistration {
  const { date, minutes } = useCampusClock();
  const { data } = useApiQuery(
    routes.registration.getMine,
    {},
    { offline: true, ambient: true },
  );
  const { terms = [], holds = [] } = data ?? {};
  return {
    holds,
    terms: terms.map(({ turn, ...rest }) => ({
      ...rest,
      turn:
        turn && startsAfter(turn, { date, startMin: minutes }) ? turn : null,
    })),
  };
}

interface Restrictions {
  creditLimit: number | null;
  /** Why the record can take no seat at all for now, in the words of a refusal. */
  bars: string[];
}

export function useRestrictions(
  termId?: string,
  recordId?: string,
): Restrictions {
  const language = useLanguage();
  const { terms, holds } = useMyRegistration();
  const rules = terms.find(
    each => each.termId === termId && each.recordId === recordId,
  );
  const reasons = [
    ...holds
      .filter(hold => hold.recordId === recordId)
      .map(({ reason }) => ({ code: 'on_hold', reason })),
    ...(rules?.turn ? [{ code: 'before_turn', ...rules.turn }] : []),
  ];
  return {
    creditLimit: rules?.creditLimit ?? null,
    bars: [...new Set(reasons.map(each => describeReason(each, language)))],
  };
}
