import {
  assessmentList,
  FULL_WEIGHT,
  routes,
  totalWeight,
  type GradeBook,
} from '@aulario/contract';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';

export interface AssessmentsForm extends ApiForm<
  z.input<typeof assessmentList>
> {
  rows: { key: string; scoreCount: number }[];
  total: number;
  add(): void;
  /** Also agrees to lose the scores that the row is known to have. */
  remove(index: number): void;
}

export function useAssessmentsForm(book: GradeBook): AssessmentsForm {
  const saved = book.assessments.map(({ id, name, weight }) => ({
    id,
    name,
    weight,
  }));
  const form = useApiForm({
    schema: assessmentList,
    initial: {
      items: saved.length > 0 ? saved : [{ name: '', weight: undefined }],
      discardScoresOf: [],
    },
    save: (body, call) =>
      call(routes.grades.setAssessments, { params: { id: book.id }, body }),
    success: useTranslation().t('grades.assessments.saved'),
    onDone: useAppNavigation().goBack,
  });
  const { control, getValues, setValue } = form.fields;
  const list = useFieldArray({ control, name: 'items', keyName: 'key' });
  const items = useWatch({ control, name: 'items' });
  const total = totalWeight(items.filter(item => item.weight > 0));

  const rows = list.fields.map(({ key, id }) => ({
    key,
    id,
    scoreCount: book.roster.filter(({ scores }) => id && id in scores).length,
  }));

  return {
    ...form,
    rows,
    total,
    add: () => {
      const rest = totalWeight([{ weight: FULL_WEIGHT }, { weight: -total }]);
      list.append({ name: '', weight: Math.max(rest, 0) });
    },
    remove: index => {
      const row = rows[index];
      if (row?.id && row.scoreCount > 0) {
        setValue('discardScoresOf', [
          ...(getValues('discardScoresOf') ?? []),
          row.id,
        ]);
      }
      list.remove(index);
    },
  };
}
