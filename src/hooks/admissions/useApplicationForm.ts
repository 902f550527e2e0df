import {
  newApplication,
  routes,
  type ApplicationDraft,
  type Term,
} from '@aulario/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { PickedFile } from '../../types/device';
import { useAccount } from '../accounts/useAccount';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useWrite } from '../useWrite';
import { useDraftKeeper, type DraftKeeper } from './useDraft';

const { createApplication, deleteDraft } = routes.admissions;

const applicationForm = newApplication.extend({
  photo: z.custom<PickedFile | null>(Boolean, 'photo_required'),
});
export type ApplicationValues = z.input<typeof applicationForm>;

export interface ApplicationForm extends ApiForm<ApplicationValues> {
  /** Of the program that the draft names. */
  programName: string | undefined;
  draftStatus: DraftKeeper['status'];
  /** How much of the photo has been sent, from 0 to 1. */
  progress: number;
  discard(): Promise<unknown>;
}

export function useApplicationForm(
  terms: Term[],
  draft: ApplicationDraft | null,
): ApplicationForm {
  const { t } = useTranslation();
  const { me } = useAccount();
  const navigation = useAppNavigation();
  const [progress, onProgress] = useState(0);
  const [programId] = useState(draft?.programId ?? undefined);
  const program = useApiQuery(
    routes.registry.getProgram,
    programId ? { params: { id: programId } } : undefined,
  );

  const form: ApiForm<ApplicationValues> = useApiForm({
    schema: applicationForm,
    initial: {
      fullName: me.fullName,
      docNumber: me.docNumber ?? '',
      priorSchool: '',
      ...draft,
      programId,
      termId: (terms.find(({ id }) => id === draft?.termId) ?? terms[0])?.id,
      photo: null,
      consent: false,
    },
    save: ({ photo, ...body }, call) => {
      onProgress(0);
      return keeper.endWith(() =>
        call(createApplication, { body, file: photo ?? undefined, onProgress }),
      );
    },
    success: t('admissions.form.sent'),
    onDone: ({ id }) => navigation.replace('Application', { id }),
  });

  const typed = useWatch({ control: form.control });
  const keeper: DraftKeeper = useDraftKeeper({
    programId: typed.programId ?? null,
    termId: typed.termId ?? null,
    fullName: typed.fullName ?? '',
    docNumber: typed.docNumber ?? '',
    priorSchool: typed.priorSchool ?? '',
  });

  const discard = useWrite(
    (_none: void, call) => keeper.endWith(() => call(deleteDraft, {})),
    {
      success: t('admissions.draft.discarded'),
      onDone: () => {
        form.isLeaving.current = true;
        navigation.goBack();
      },
    },
  );

  return {
    ...form,
    progress,
    programName: program.data?.name,
    draftStatus: keeper.status,
    // Leaving loses only what the draft does not hold.
    isDirty: !!typed.photo || (keeper.status ?? 'saved') !== 'saved',
    discard: () => discard.mutateAsync(),
  };
}
