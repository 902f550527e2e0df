import { historySubject, type HistorySubject } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '../../components';
import { HistoryCard } from '../../components/history/HistoryCard';
import { useHistory } from '../../hooks/history/useHistory';

export function ChangeLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<HistorySubject>();
  return (
    <ListScreen
      list={useHistory({ subject })}
      renderItem={entry => <HistoryCard named entry={entry} />}
      empty={{ icon: 'history', message: t('history.empty') }}
    >
      <FilterChips
        options={historySubject.options.map(value => ({
          value,
          label: t(`history.subjects.${value}`),
        }))}
        value={subject}
        onChange={setSubject}
      />
    </ListScreen>
  );
}
