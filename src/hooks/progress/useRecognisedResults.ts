import {
  newRecognisedResult,
  resultCorrection,
  routes,
  type RecognisedResult,
} from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite } from '../useWrite';

const {
  listRecognisedResults,
  getRecognisedResult,
  recogniseResult,
  correctResult,
  annulResult,
} = routes.progress;

export function useRecognisedResults(
  recordId: string,
  search?: string,
): PagedList<RecognisedResult> {
  return useApiList(listRecognisedResults, {
    params: { id: recordId },
    query: { search },
  });
}

export function useRecognisedResult(id: string): Loadable<RecognisedResult> {
  return useApiQuery(getRecognisedResult, { params: { id } });
}

interface RecognitionForm extends ApiForm<z.input<typeof newRecognisedResult>> {
  isOfPlan: boolean;
  setOfPlan(isOfPlan: boolean): void;
}

export function useRecognitionForm(recordId: string): RecognitionForm {
  const [isOfPlan, setOfPlan] = useState(true);
  const form = useApiForm({
    schema: newRecognisedResult,
    initial: {
      courseCode: '',
      courseName: null,
      credits: null,
      termId: '',
      finalScore: null,
      reason: '',
    },
    save: (body, call) =>
      call(recogniseResult, { params: { id: recordId }, body }),
    success: useTranslation().t('progress.results.saved'),
    onDone: useAppNavigation().goBack,
  });
  return {
    ...form,
    isOfPlan,
    setOfPlan: chosen => {
      if (chosen !== isOfPlan) {
        for (const name of ['courseCode', 'courseName', 'credits'] as const) {
          form.fields.resetField(name);
        }
        setOfPlan(chosen);
      }
    },
  };
}

export function useCorrectionForm({
  id,
  termId,
  finalScore,
}: RecognisedResult): ApiForm<z.input<typeof resultCorrection>> {
  return useApiForm({
    schema: resultCorrection,
    initial: { termId, finalScore, reason: '' },
    save: (body, call) => call(correctResult, { params: { id }, body }),
    success: useTranslation().t('progress.results.saved'),
    onDone: useAppNavigation().goBack,
  });
}

export function useAnnulment(id: string): (reason: string) => Promise<unknown> {
  const { mutateAsync } = useApiWrite(annulResult, {
    success: useTranslation().t('progress.results.annulled'),
  });
  return reason => mutateAsync({ params: { id }, body: { reason } });
}
