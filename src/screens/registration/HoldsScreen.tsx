import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { HoldCard } from '../../components/registration/HoldCard';
import { useHolds } from '../../hooks/registration/useHolds';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function HoldsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  return (
    <ListScreen
      list={useHolds({ search: search.term })}
      search={{ ...search, label: t('registration.holds.search') }}
      renderItem={hold => (
        <HoldCard
          hold={hold}
          onPress={() => navigate('StudentRecord', { id: hold.recordId })}
        />
      )}
      empty={{
        icon: 'lock-open',
        message: t('registration.holds.empty'),
        action: {
          label: t('registration.holds.findStudent'),
          onPress: () => navigate('StudentRecords'),
        },
      }}
    />
  );
}
