import {
  filingStatus,
  routes,
  workPlanFlow,
  type Filing,
  type FilingCount,
  type FilingCounts,
  type FilingStatus,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { PagedList } from '../../types/loadable';
import { useStateBadge, type StateBadge } from '../flows/useStateBadge';
import { inTerm, type TermChoice } from '../registry/useTerms';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listFilings, countFilings } = routes.workPlans;

export function useFilings(
  choice: TermChoice,
  filters: { search?: string; status?: FilingStatus },
): PagedList<Filing> {
  return inTerm(
    choice,
    useApiList(
      listFilings,
      choice.term && { query: { termId: choice.term.id, ...filters } },
    ),
  );
}

/** A plan's badge, or the one for its absence. */
export function useFilingBadge(): (status: string) => StateBadge {
  const { t } = useTranslation();
  const badgeOf = useStateBadge(workPlanFlow);
  return status =>
    status === 'not_filed'
      ? { label: t('workPlans.notFiled'), tone: 'bad' }
      : badgeOf(status);
}

export function useFilingCounts({
  term,
}: TermChoice): FilingCounts | undefined {
  return useApiQuery(countFilings, term && { query: { termId: term.id } }).data;
}

/** Each status, with how many teachers have it. */
export function useFilingOptions(
  counts: FilingCount[] | undefined,
): { value: FilingStatus; label: string; count?: number }[] {
  const badgeOf = useFilingBadge();
  return filingStatus.options.map(value => ({
    value,
    label: badgeOf(value).label,
    count:
      counts && (counts.find(({ status }) => status === value)?.count ?? 0),
  }));
}
