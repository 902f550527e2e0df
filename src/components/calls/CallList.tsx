import type { CallQuery } from '@aulario/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '..';
import { useCalls } from '../../hooks/calls/useCalls';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';
import { CallCard } from './CallCard';

const FILTERS = {
  accepting: { accepting: true },
  applied: { applied: true },
  open: { status: 'open' },
  closed: { status: 'closed' },
} satisfies Record<string, CallQuery>;

interface Props {
  /** The list starts on the first. */
  filters: (keyof typeof FILTERS)[];
  mine?: boolean;
  emptyMessage: string;
  footer?: ReactNode;
}

export function CallList({
  filters,
  mine,
  emptyMessage,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [filter, setFilter] = useState(filters[0]);
  return (
    <ListScreen
      list={useCalls({
        ...(filter && FILTERS[filter]),
        mine,
        search: search.term,
      })}
      search={{ ...search, label: t('calls.search') }}
      renderItem={call => (
        <CallCard
          call={call}
          onPress={() => navigate('Call', { id: call.id })}
        />
      )}
      empty={{
        icon: 'campaign',
        message:
          filter === 'applied' ? t('calls.application.none') : emptyMessage,
      }}
      footer={footer}
    >
      <FilterChips
        options={filters.map(value => ({
          value,
          label: t(`calls.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
