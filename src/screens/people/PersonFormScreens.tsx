import type { Person } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  FormScreen,
  RecordScreen,
  TextField,
} from '../../components';
import { RolesField } from '../../components/people/RolesField';
import {
  usePerson,
  usePersonForm,
  useRolesForm,
} from '../../hooks/people/usePeople';

function PersonForm({ person }: { person?: Person }): ReactElement {
  const { t } = useTranslation();
  const form = usePersonForm(person);
  return (
    <FormScreen form={form} context={person?.email}>
      {!person && (
        <EmailField
          control={form.control}
          name="email"
          label={t('accounts.email')}
          hint={t('people.emailHint')}
        />
      )}
      <TextField
        control={form.control}
        name="fullName"
        label={t('accounts.name.label')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="docNumber"
        label={t('people.document')}
        optional
        autoCorrect={false}
      />
      {!person && (
        <RolesField
          control={form.control}
          name="roles"
          label={t('people.roles')}
        />
      )}
    </FormScreen>
  );
}

function RolesForm({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const form = useRolesForm(person);
  return (
    <FormScreen form={form} context={person.fullName || person.email}>
      <RolesField
        control={form.control}
        name="roles"
        label={t('people.roles')}
        hint={t('people.rolesHint')}
      />
    </FormScreen>
  );
}

export function NewPersonScreen(): ReactElement {
  return <PersonForm />;
}

export function EditPersonScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={usePerson(id)}>
      {person => <PersonForm person={person} />}
    </RecordScreen>
  );
}

export function PersonRolesScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={usePerson(id)}>
      {person => <RolesForm person={person} />}
    </RecordScreen>
  );
}
