import {
  routes,
  termFields,
  type Term,
  type TermWindow,
} from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useWrite } from '../useWrite';

const { getTerm, createTerm, updateTerm } = routes.registry;

const nameAndDates = termFields.pick({ name: true, start: true, end: true });

export function useTerm(id: string): Loadable<Term> {
  return useApiQuery(getTerm, { params: { id } });
}

export function useTermForm(
  term?: Term,
): ApiForm<z.input<typeof nameAndDates>> {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: nameAndDates,
    initial: term ?? { name: '', start: '', end: '' },
    save: (body, call) =>
      term
        ? call(updateTerm, { params: { id: term.id }, body })
        : call(createTerm, { body: { ...body, admissionsOpen: false } }),
    success: useTranslation().t('registry.terms.saved'),
    onDone: ({ id }) =>
      term ? navigation.goBack() : navigation.replace('Term', { id }),
  });
}

export function useTermWindow(
  id: string,
  window: TermWindow,
): UseMutationResult<Term, Error, boolean> {
  return useWrite(
    (isOpen, call) =>
      call(updateTerm, { params: { id }, body: { [window]: isOpen } }),
    {
      success: useTranslation().t('registry.terms.saved'),
    },
  );
}
