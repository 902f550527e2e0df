import {
  matchesSearch,
  routes,
  type GradeBookSummary,
  type ImportRules,
} from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { useAccount } from '../accounts/useAccount';
import { isGradable } from '../grades/scoreEdits';
import { useGradeWording } from '../grades/useGradeWording';
import { following, loaded } from '../loadable';
import { usePlans } from '../plans/usePlans';
import { useTermChoice } from '../registry/useTerms';
import { useApiList } from '../useApiQuery';
import { usePlanName } from './useTargetName';

interface TargetOption {
  id: string;
  label: string;
  detail?: string;
  disabled?: boolean;
}

const { listGradeBooks, listMyGradeBooks } = routes.grades;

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
  const teaches = useAccount().activeRole === 'teacher';
  const { terms, term } = useTermChoice(undefined, each => each.gradesOpen);
  const wantsBooks = target === 'sectionId';
  const plans = usePlans(
    target === 'planId' ? { mine: true, status: 'draft', search } : undefined,
  );
  const own = useApiList(
    listMyGradeBooks,
    wantsBooks && teaches ? { query: {} } : undefined,
  );
  const all = useApiList(
    listGradeBooks,
    wantsBooks && !teaches && term
      ? { query: { termId: term.id, submitted: false, search } }
      : undefined,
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
      return teaches
        ? optionsOf(own, describeBook, search)
        : optionsOf(following(terms, term ? all : loaded([])), describeBook);
  }
}
