import { routes, type Section } from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { following, mapLoadable } from '../loadable';
import { useTermInProgress } from '../registry/useTermInProgress';
import type { TermChoice } from '../registry/useTerms';
import { useApiQuery } from '../useApiQuery';

/** Home reads it too, so the screen opens offline once Home has been seen. */
export function useMySchedule(termId?: string): {
  choice: TermChoice;
  sections: Loadable<Section[]>;
} {
  const choice = useTermInProgress(termId);
  const query = useApiQuery(
    routes.schedule.getMySchedule,
    choice.terms.data && { query: { termId: choice.term?.id } },
    { offline: true },
  );
  return {
    choice,
    sections: mapLoadable(following(choice.terms, query), page => page.items),
  };
}
