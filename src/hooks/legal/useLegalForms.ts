import {
  legalCaseFields,
  legalNoteFields,
  routes,
  type LegalCase,
} from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changedFields } from '../../services/changedFields';
import { useAccount } from '../accounts/useAccount';
import { useCampusClock } from '../registry/useCampusClock';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useRemoval } from '../useRemoval';

const { createCase, updateCase, deleteCase, addNote } = routes.legal;

export function useLegalCaseForm(
  matter?: LegalCase,
): ApiForm<z.input<typeof legalCaseFields>> {
  const navigation = useAppNavigation();
  const { me } = useAccount();
  const [opened] = useState(matter);
  return useApiForm({
    schema: legalCaseFields,
    initial: opened ?? {
      kind: 'case',
      title: '',
      parties: '',
      dueDate: null,
      ownerId: me.id,
    },
    save: (body, call) =>
      opened
        ? call(updateCase, {
            params: { id: opened.id },
            body: changedFields(opened, body),
          })
        : call(createCase, { body }),
    success: useTranslation().t('legal.saved'),
    onDone: ({ id }) =>
      opened ? navigation.goBack() : navigation.replace('LegalCase', { id }),
  });
}

export function useLegalNoteForm(
  id: string,
): ApiForm<z.input<typeof legalNoteFields>> {
  return useApiForm({
    schema: legalNoteFields,
    initial: { body: '', notedOn: useCampusClock().date },
    save: (body, call) => call(addNote, { params: { id }, body }),
    success: useTranslation().t('legal.notes.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useLegalCaseRemoval(id: string): () => Promise<void> {
  return useRemoval(deleteCase, id, useTranslation().t('legal.delete.done'));
}
