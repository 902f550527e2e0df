import {
  callFields,
  cvNote,
  routes,
  type Program,
  type TeachingCall,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';

const { createCall, updateCall, applyToCall } = routes.calls;

export function useCallForm(
  directed: readonly Program[],
  saved?: TeachingCall,
): ApiForm<z.input<typeof callFields>> {
  return useApiForm({
    schema: callFields,
    initial: saved ?? {
      programId: directed.length === 1 ? directed[0]?.id : undefined,
      title: '',
      profile: '',
      vacancies: 1,
      deadline: '',
    },
    save: (body, call) =>
      saved
        ? call(updateCall, { params: { id: saved.id }, body })
        : call(createCall, { body }),
    success: useTranslation().t(saved ? 'calls.saved' : 'calls.published'),
    onDone: useAppNavigation().goBack,
  });
}

export function useCvNoteForm(id: string): ApiForm<z.input<typeof cvNote>> {
  const { replace } = useAppNavigation();
  return useApiForm({
    schema: cvNote,
    initial: { note: '' },
    save: (body, call) => call(applyToCall, { params: { id }, body }),
    success: useTranslation().t('calls.application.sent'),
    onDone: sent => replace('CallApplication', { id: sent.id }),
  });
}
