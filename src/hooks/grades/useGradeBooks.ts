import {
  routes,
  type Assessment,
  type GradeBook,
  type GradeBookSummary,
  type SubmissionCounts,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { Loadable, PagedList } from '../../types/loadable';
import { useAccount } from '../accounts/useAccount';
import { mapLoadable } from '../loadable';
import { inTerm, type TermChoice } from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useApiWrite } from '../useWrite';

const {
  listMyGradeBooks,
  listGradeBooks,
  countSubmissions,
  getGradeBook,
  releaseAssessment,
} = routes.grades;

type Books = PagedList<GradeBookSummary>;

export function useMyGradeBooks(choice: TermChoice): Books {
  const input = choice.term && { query: { termId: choice.term.id } };
  return inTerm(choice, useApiList(listMyGradeBooks, input, { offline: true }));
}

/** Grading often outlasts its term, so these are not only the current term's. */
export function useLiveGradeBooks(): Loadable<GradeBookSummary[]> {
  return mapLoadable(
    useApiQuery(listMyGradeBooks, { query: {} }, { offline: true }),
    page => page.items,
  );
}

export function useOverseenGradeBooks(
  choice: TermChoice,
  filters: { search?: string; submitted?: boolean },
): Books {
  const input = choice.term && {
    query: { termId: choice.term.id, ...filters },
  };
  return inTerm(choice, useApiList(listGradeBooks, input));
}

export function useSubmissionCounts(
  termId: string | undefined,
): Loadable<SubmissionCounts> {
  return useApiQuery(
    countSubmissions,
    termId ? { params: { id: termId } } : undefined,
  );
}

export function useGradeBook(id: string): Loadable<GradeBook> {
  // A registrar's phone must not collect the scores of the whole university.
  const offline = useAccount().activeRole === 'teacher';
  return useApiQuery(getGradeBook, { params: { id } }, { offline });
}

/** Releases the assessment's scores, or hides them if they are released. */
export function useReleaseToggle({
  id,
  released,
}: Assessment): () => Promise<unknown> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiWrite(releaseAssessment, {
    success: t(released ? 'grades.hide.done' : 'grades.release.done'),
  });
  return () => mutateAsync({ params: { id }, body: { released: !released } });
}
