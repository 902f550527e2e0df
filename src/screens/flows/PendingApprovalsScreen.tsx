import type { FlowSubject } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '../../components';
import { ApprovalCard } from '../../components/flows/ApprovalCard';
import { usePending, usePendingKinds } from '../../hooks/flows/usePending';
import { useSearch } from '../../hooks/useSearch';

export function PendingApprovalsScreen(params: {
  subject?: FlowSubject;
}): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const [chosen, choose] = useState(params.subject);
  const kinds = usePendingKinds().data;
  // A kind loses its chip with its last record, and the filter goes with it.
  const subject = kinds?.every(kind => kind.subject !== chosen)
    ? undefined
    : chosen;

  return (
    <ListScreen
      list={usePending({ search: search.term, subject })}
      search={{ ...search, label: t('common.search') }}
      renderItem={approval => <ApprovalCard approval={approval} />}
      empty={{
        icon: 'task-alt',
        title: t('flows.upToDate'),
        message: t('flows.upToDateHint'),
      }}
    >
      {!!kinds?.length && (
        <FilterChips
          options={kinds.map(kind => ({
            value: kind.subject,
            label: kind.label,
            count: kind.count,
          }))}
          value={subject}
          onChange={choose}
        />
      )}
    </ListScreen>
  );
}
