import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListScreen } from '../../components';
import { useRooms } from '../../hooks/registry/useRooms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  return (
    <ListScreen
      list={useRooms(search.term)}
      search={{ ...search, label: t('registry.rooms.search') }}
      renderItem={({ id, name, capacity }) => (
        <Card
          title={name}
          subtitle={t('registry.rooms.seats', { count: capacity })}
          onPress={() => navigate('Room', { id })}
        />
      )}
      empty={{ icon: 'meeting-room', message: t('registry.rooms.empty') }}
      footer={
        <Button
          icon="add"
          label={t('registry.rooms.add')}
          onPress={() => navigate('NewRoom')}
        />
      }
    />
  );
}
