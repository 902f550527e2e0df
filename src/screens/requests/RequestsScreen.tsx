import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ListScreen } from '../../components';
import { ProcessCard } from '../../components/processes/ProcessCard';
import { RequestCard } from '../../components/requests/RequestCard';
import { useRequestLists } from '../../hooks/requests/useRequests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [wanted, showTab] = useState<string>();
  const { tabs, tab, list } = useRequestLists(wanted, search.term);
  return (
    <ListScreen
      list={list}
      search={{ ...search, label: t('common.search') }}
      renderItem={item =>
        'reference' in item ? (
          <RequestCard request={item} />
        ) : (
          <ProcessCard
            process={item}
            onPress={() => navigate('NewRequest', { processId: item.id })}
          />
        )
      }
      empty={{ icon: 'assignment', message: t(`requests.empty.${tab}`) }}
    >
      <Chips
        label={t('requests.title')}
        options={tabs.map(value => ({
          value,
          label: t(`requests.tabs.${value}`),
        }))}
        value={tab}
        onChange={showTab}
      />
    </ListScreen>
  );
}
