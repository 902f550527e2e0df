import { routes, type StudyPlan } from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { FormProgress } from '../useApiForm';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite, useWrite } from '../useWrite';

const { createPlan, createVersion, publishPlan } = routes.plans;

/** Starts an empty draft for a program, and opens it. */
export function useStartPlan(): UseMutationResult<StudyPlan, Error, string> {
  const { navigate } = useAppNavigation();
  return useWrite(
    (programId: string, call) => call(createPlan, { body: { programId } }),
    { onDone: ({ id }) => navigate('Plan', { id }) },
  );
}

export function usePublishPlan(id: string): () => Promise<unknown> {
  const write = useApiWrite(publishPlan, {
    success: useTranslation().t('plans.publish.done'),
  });
  return () => write.mutateAsync({ params: { id } });
}

export function useNewVersion(id: string): () => Promise<unknown> {
  const { replace } = useAppNavigation();
  const write = useApiWrite(createVersion, {
    success: useTranslation().t('plans.newVersion.done'),
    onDone: draft => replace('Plan', { id: draft.id }),
  });
  return () => write.mutateAsync({ params: { id } });
}

const DELETE_ROUTES = {
  draft: routes.plans.deletePlan,
  course: routes.plans.deleteCourse,
  group: routes.plans.deleteElectiveGroup,
};

export interface Deletable {
  kind: keyof typeof DELETE_ROUTES;
  id: string;
  /** Its open form, whose unsaved input goes with it. */
  form?: FormProgress;
}

/** Deletes what the screen is about, and leaves the screen. */
export function useDeletion({
  kind,
  id,
  form,
}: Deletable): () => Promise<unknown> {
  const { goBack } = useAppNavigation();
  const write = useApiWrite(DELETE_ROUTES[kind], {
    success: useTranslation().t(`plans.delete.${kind}.done`),
    onDone: () => {
      if (form) {
        form.isLeaving.current = true;
      }
      goBack();
    },
  });
  return () => write.mutateAsync({ params: { id } });
}
