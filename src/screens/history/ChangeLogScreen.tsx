import { registrarSubjects, type HistorySubject } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '../../components';
import { HistoryCard } from '../../components/history/HistoryCard';
import { useHistory } from '../../hooks/history/useHistory';
import { useSubjectName } from '../../hooks/history/useSubjectName';

export function ChangeLogScreen(): ReactElement {
  const { t } = useTranslation();
  const nameOf = useSubjectName();
  const [subject, setSubject] = useState<HistorySubject>();
  return (
    <ListScreen
      list={useHistory({ subject })}
      renderItem={entry => <HistoryCard named entry={entry} />}
      empty={{ icon: 'history', message: t('history.empty') }}
    >
      <FilterChips
        options={registrarSubjects.map(value => ({
          value,
          label: nameOf(value),
        }))}
        value={subject}
        onChange={setSubject}
      />
    </ListScreen>
  );
}
