import {
  matchesSearch,
  routes,
  type GradeBookSummary,
  type ImportRules,
} from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { isGradable } from '../grades/scoreEdits';
import { useGradeWording } from '../grades/useGradeWording';
import { usePlans } from '../plans/usePlans';
import { useTerms } from '../registry/useTerms';
import { useApiList } from '../useApiQuery';
import { usePlanName } from './useTargetName';

interface TargetOption {
  id: string;
  label: string;
  detail?: string;
  disabled?: boolean;
}

function optionsOf<Item>(
  list: PagedList<Item>,
  describe: (item: Item) => TargetOption,
  search = '',
): PagedList<TargetOption> {
  return {
    ...list,
    data: list.data
      ?.map(describe)
      .filter(({ label }) => matchesSearch(search, [label])),
  };
}

/** The draft plans, the terms or the sections that a file can go into. */
export function useTargetOptions(
  target: ImportRules['target'],
  search: string | undefined,
): PagedList<TargetOption> {
  const planName = usePlanName();
  const words = useGradeWording();
  const terms = useTerms();
  const plans = usePlans(
    target === 'planId' ? { mine: true, status: 'draft', search } : undefined,
  );
  const books = useApiList(
    routes.grades.listMyGradeBooks,
    target === 'sectionId' ? { query: {} } : undefined,
  );
  const describeBook = (book: GradeBookSummary): TargetOption => ({
    id: book.id,
    label: words.section(book),
    detail: `${book.courseCode} · ${book.termName}`,
    disabled: !isGradable(book),
  });

  switch (target) {
    case 'planId':
      return optionsOf(plans, plan => ({ id: plan.id, label: planName(plan) }));
    case 'termId':
      return optionsOf(terms, ({ id, name }) => ({ id, label: name }), search);
    default:
      return optionsOf(books, describeBook, search);
  }
}

/** The only place that a file can go into, when there is no choice to make. */
export function useSoleTarget(
  target: ImportRules['target'],
): string | undefined {
  const { data = [], hasNextPage } = useTargetOptions(target, undefined);
  const [first, second] = data.filter(option => !option.disabled);
  return second || hasNextPage ? undefined : first?.id;
}
