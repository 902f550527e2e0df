import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { HistoryCard } from '../../components/history/HistoryCard';
import { useHistory } from '../../hooks/history/useHistory';

export function RecordHistoryScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const history = useHistory({ subjectId: id });
  return (
    <ListScreen
      context={history.data?.[0]?.subjectName}
      list={history}
      renderItem={entry => <HistoryCard entry={entry} />}
      empty={{ icon: 'history', message: t('history.empty') }}
    />
  );
}
