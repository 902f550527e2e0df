import {
  routes,
  type planQuery,
  type PlanSummary,
  type StudyPlan,
} from '@aulario/contract';
import type { z } from 'zod';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

/** By program, newest version first. It waits while `query` is undefined. */
export function usePlans(
  query: z.input<typeof planQuery> | undefined,
): PagedList<PlanSummary> {
  return useApiList(routes.plans.listPlans, query && { query });
}

/** It waits while there is no `id`. */
export function usePlan(id: string | null | undefined): Loadable<StudyPlan> {
  return useApiQuery(routes.plans.getPlan, id ? { params: { id } } : undefined);
}
