import { questionList, routes, type Questionnaire } from '@aulario/contract';
import { useFieldArray, type UseFieldArrayReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable } from '../../types/loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { getQuestions, setQuestions } = routes.evaluations;

export function useQuestionnaire(termId: string): Loadable<Questionnaire> {
  return useApiQuery(getQuestions, { params: { id: termId } });
}

type Questions = z.input<typeof questionList>;

export interface QuestionsForm extends ApiForm<Questions> {
  rows: UseFieldArrayReturn<Questions>;
}

export function useQuestionsForm(
  termId: string,
  { items }: Questionnaire,
): QuestionsForm {
  const form = useApiForm({
    schema: questionList,
    initial: { items },
    save: (body, call) => call(setQuestions, { params: { id: termId }, body }),
    success: useTranslation().t('evaluations.questions.saved'),
    onDone: useAppNavigation().goBack,
  });
  return {
    ...form,
    rows: useFieldArray({ control: form.control, name: 'items' }),
  };
}
