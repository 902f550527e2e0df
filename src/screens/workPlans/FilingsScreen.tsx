import type { FilingStatus } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen, Note } from '../../components';
import { TermChips } from '../../components/registry/TermChips';
import { FilingCard } from '../../components/workPlans/FilingCard';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useSearch } from '../../hooks/useSearch';
import {
  useFilingCounts,
  useFilingOptions,
  useFilings,
} from '../../hooks/workPlans/useFilings';

export function FilingsScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = useTermChoice();
  const search = useSearch();
  const [status, setStatus] = useState<FilingStatus>();
  const counts = useFilingCounts(choice);
  return (
    <ListScreen
      context={choice.title}
      list={useFilings(choice, { search: search.term, status })}
      search={{ ...search, label: t('workPlans.search') }}
      itemHeight={180}
      renderItem={filing => <FilingCard filing={filing} />}
      empty={{
        icon: 'pie-chart-outline',
        message: t(status ? 'workPlans.noneInStatus' : 'workPlans.noTeachers'),
      }}
    >
      <TermChips choice={choice} />
      <FilterChips
        options={useFilingOptions(counts?.items)}
        value={status}
        onChange={setStatus}
      />
      {!!counts?.withoutProgram && (
        <Note tone="info">
          {t('workPlans.home.missing', { count: counts.withoutProgram })}
        </Note>
      )}
    </ListScreen>
  );
}
