import { routes, type CourseGrades } from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { following, mapLoadable } from '../loadable';
import { useTermInProgress } from '../registry/useTermInProgress';
import type { TermChoice } from '../registry/useTerms';
import { useApiQuery } from '../useApiQuery';

/** Home reads it too, so the screen opens offline once Home has been seen. */
export function useMyGrades(termId?: string): {
  choice: TermChoice;
  courses: Loadable<CourseGrades[]>;
} {
  const choice = useTermInProgress(termId);
  const query = useApiQuery(
    routes.transcript.listMyGrades,
    choice.terms.data && { query: { termId: choice.term?.id } },
    { offline: true },
  );
  return {
    choice,
    courses: mapLoadable(following(choice.terms, query), page => page.items),
  };
}
