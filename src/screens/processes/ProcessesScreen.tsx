import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen } from '../../components';
import { ProcessCard } from '../../components/processes/ProcessCard';
import { useProcesses } from '../../hooks/processes/useProcesses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function ProcessesScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  return (
    <ListScreen
      list={useProcesses(search.term)}
      search={{ ...search, label: t('common.search') }}
      renderItem={process => (
        <ProcessCard
          process={process}
          onPress={() => navigate('Process', { id: process.id })}
        />
      )}
      empty={{ icon: 'account-tree', message: t('processes.empty') }}
      footer={
        <Button
          icon="add"
          label={t('processes.add')}
          onPress={() => navigate('NewProcess')}
        />
      }
    />
  );
}
