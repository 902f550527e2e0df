import { addDays, reopening, REOPENING_DAYS, routes } from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useCampusClock } from '../registry/useCampusClock';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';

export function useReopeningForm(
  sectionId: string,
): ApiForm<z.input<typeof reopening>> {
  const today = useCampusClock().date;
  return useApiForm({
    schema: reopening,
    initial: { sectionId, reason: '', until: addDays(today, REOPENING_DAYS) },
    save: (body, call) => call(routes.grades.reopenGrades, { body }),
    success: useTranslation().t('grades.reopen.done'),
    onDone: useAppNavigation().goBack,
  });
}
