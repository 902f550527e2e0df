import {
  routes,
  type DueWorkPlan,
  type MyWorkPlan,
  type WorkPlan,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import type { Loadable, PagedList } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiQuery } from '../useApiQuery';
import { useApiWrite } from '../useWrite';

const { getWorkPlan, getMyWorkPlan, listDueWorkPlans, deleteWorkPlan } =
  routes.workPlans;

export function useWorkPlan(id: string): Loadable<WorkPlan> {
  return useApiQuery(getWorkPlan, { params: { id } });
}

export function useMyWorkPlan(termId: string): Loadable<MyWorkPlan> {
  return useApiQuery(getMyWorkPlan, { query: { termId } });
}

export function useDueWorkPlans(): PagedList<DueWorkPlan> {
  return mapLoadable(useApiQuery(listDueWorkPlans, {}), page => page.items);
}

export function useDraftDeletion(
  id: string,
  onDone?: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { mutateAsync } = useApiWrite(deleteWorkPlan, {
    success: t('workPlans.delete.done'),
    onDone,
  });
  return () => mutateAsync({ params: { id } });
}
