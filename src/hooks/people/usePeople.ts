import {
  newPerson,
  routes,
  type Person,
  type PersonSummary,
  type Role,
} from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useWrite } from '../useWrite';

const { listPeople, getPerson, createPerson, updatePerson, setRoles } =
  routes.people;

export function usePeople(query: {
  search?: string;
  role?: Role;
}): PagedList<PersonSummary> {
  return useApiList(listPeople, { query });
}

export function usePerson(id: string | undefined): Loadable<Person> {
  return useApiQuery(getPerson, id ? { params: { id } } : undefined);
}

export function usePersonForm(
  person?: Person,
): ApiForm<z.input<typeof newPerson>> {
  return useApiForm({
    schema: newPerson,
    initial: person ?? { email: '', fullName: '', docNumber: null, roles: [] },
    save: (body, call) =>
      person
        ? call(updatePerson, {
            params: { id: person.id },
            body: { fullName: body.fullName, docNumber: body.docNumber },
          })
        : call(createPerson, { body }),
    success: useTranslation().t('people.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useRolesForm({
  id,
  roles,
}: Person): ApiForm<{ roles: Role[] }> {
  return useApiForm({
    schema: setRoles.body,
    initial: { roles },
    save: (body, call) => call(setRoles, { params: { id }, body }),
    success: useTranslation().t('people.rolesSaved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useAccountDisabling(
  id: string,
): UseMutationResult<Person, Error, boolean> {
  const { t } = useTranslation();
  return useWrite(
    (disabled, call) =>
      call(updatePerson, { params: { id }, body: { disabled } }),
    {
      success: ({ disabled }) =>
        t(disabled ? 'people.account.disabled' : 'people.account.enabled'),
    },
  );
}
