import {
  routes,
  type MovedCourse,
  type PlanMovePreview,
  type PlanSummary,
  type StudentRecord,
} from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../types/loadable';
import { following, mapLoadable } from '../loadable';
import { usePlans } from '../plans/usePlans';
import { useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';
import { useApiWrite } from '../useWrite';

export interface MoveOutcome extends Pick<PlanMovePreview, 'before' | 'after'> {
  kept: MovedCourse[];
  lost: MovedCourse[];
  /** Of the passed courses among the lost. */
  lostCredits: number;
}

interface PlanMove {
  /** The program's other published versions, newest first. Undefined while they load. */
  versions: PlanSummary[] | undefined;
  target: PlanSummary | undefined;
  choose(planId: string): void;
  outcome: Loadable<MoveOutcome>;
  move(planId: string, reason: string): Promise<unknown>;
}

function outcomeOf({ before, after, courses }: PlanMovePreview): MoveOutcome {
  const lost = courses.filter(({ countsAs }) => countsAs.length === 0);
  return {
    before,
    after,
    kept: courses.filter(course => !lost.includes(course)),
    lost,
    lostCredits: lost.reduce(
      (sum, { credits, inProgress }) => (inProgress ? sum : sum + credits),
      0,
    ),
  };
}

export function usePlanMove({
  id,
  programId,
  planId: currentId,
}: StudentRecord): PlanMove {
  const params = { id };
  const plans = usePlans({ programId, status: 'published' });
  const versions = plans.data?.filter(plan => plan.id !== currentId);
  const [chosenId, choose] = useState<string>();
  const target = versions?.find(plan => plan.id === chosenId) ?? versions?.[0];
  const preview = useApiQuery(
    routes.progress.previewPlanMove,
    target && { params, query: { planId: target.id } },
  );
  const { mutateAsync } = useApiWrite(routes.progress.moveToPlan, {
    success: useTranslation().t('progress.move.done'),
    onDone: useAppNavigation().goBack,
  });

  return {
    versions,
    target,
    choose,
    outcome: following(plans, mapLoadable(preview, outcomeOf)),
    move: (planId, reason) => mutateAsync({ params, body: { planId, reason } }),
  };
}
