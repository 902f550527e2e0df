import { deadlineFields, routes, type Deadline } from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useRemoval } from '../useRemoval';
import { useWrite } from '../useWrite';

/** An area whose records hold deadlines. Each names their routes and texts alike. */
export type DeadlineArea = 'legal' | 'projects';

export function useDeadlineForm(
  area: DeadlineArea,
  recordId: string,
  deadline?: Deadline,
): ApiForm<z.input<typeof deadlineFields>> {
  const { addDeadline, updateDeadline } = routes[area];
  return useApiForm({
    schema: deadlineFields,
    initial: deadline ?? { title: '', due: '' },
    save: (body, call) =>
      deadline
        ? call(updateDeadline, { params: { id: deadline.id }, body })
        : call(addDeadline, { params: { id: recordId }, body }),
    success: useTranslation().t(`${area}.deadlines.saved`),
    onDone: useAppNavigation().goBack,
  });
}

export function useDeadlineTick(
  area: DeadlineArea,
  id: string,
): UseMutationResult<Deadline, Error, boolean> {
  const { t } = useTranslation();
  return useWrite<boolean, Deadline>(
    (done, call) =>
      call(routes[area].updateDeadline, { params: { id }, body: { done } }),
    {
      success: ({ done }) =>
        t(done ? 'reminders.ticked' : 'reminders.unticked'),
    },
  );
}

export function useDeadlineRemoval(
  area: DeadlineArea,
  id: string,
): () => Promise<void> {
  return useRemoval(
    routes[area].deleteDeadline,
    id,
    useTranslation().t(`${area}.deadlines.deleted`),
  );
}
