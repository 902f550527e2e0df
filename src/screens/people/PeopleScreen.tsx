import type { Role } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FilterChips, ListScreen } from '../../components';
import { PersonCard } from '../../components/people/PersonCard';
import { usePeople } from '../../hooks/people/usePeople';
import { useRoleOptions } from '../../hooks/people/useRoleOptions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function PeopleScreen(params: { role?: Role }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  const [role, setRole] = useState(params.role);
  return (
    <ListScreen
      list={usePeople({ search: search.term, role })}
      search={{ ...search, label: t('people.search') }}
      renderItem={person => (
        <PersonCard
          person={person}
          onPress={() => navigate('Person', { id: person.id })}
        />
      )}
      empty={{ icon: 'people', message: t('people.empty') }}
      footer={
        <Button
          icon="person-add"
          label={t('people.add')}
          onPress={() => navigate('NewPerson')}
        />
      }
    >
      <FilterChips options={useRoleOptions()} value={role} onChange={setRole} />
    </ListScreen>
  );
}
