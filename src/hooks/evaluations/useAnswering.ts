import {
  newEvaluation,
  routes,
  type Questionnaire,
  type SectionToEvaluate,
} from '@aulario/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { refusalIn } from '../../services/apiError';
import type { PagedList } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { listSectionsToEvaluate, createEvaluation } = routes.evaluations;

export function useSectionsToEvaluate(): PagedList<SectionToEvaluate> {
  return mapLoadable(
    useApiQuery(listSectionsToEvaluate, {}),
    page => page.items,
  );
}

export interface AnswersForm extends ApiForm<z.input<typeof newEvaluation>> {
  answered: number;
}

export function useAnswersForm(
  sectionId: string,
  { items, version }: Questionnaire,
): AnswersForm {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: newEvaluation,
    initial: { sectionId, answers: items.map(() => undefined) },
    save: ({ answers }, call) =>
      call(createEvaluation, {
        body: { sectionId, version, answers: answers.slice(0, items.length) },
      }).then(
        () => t('evaluations.sent'),
        (error: Error) => {
          // No receipt is kept, so this is how a retry learns that the first try arrived.
          const refusal = refusalIn(error);
          return refusal?.code === 'already_evaluated'
            ? refusal.detail
            : Promise.reject(error);
        },
      ),
    success: confirmation => confirmation,
    onDone: useAppNavigation().goBack,
  });
  const given = useWatch({ control: form.control, name: 'answers' });
  return {
    ...form,
    answered: items.filter((_item, index) => given[index]).length,
  };
}
