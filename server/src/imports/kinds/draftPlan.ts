import type { Course, PlanSummary } from '@aulario/contract';
import { lockPlan } from '../../plans/lockPlan';
import { readRecord, selectView } from '../../platform/database/records';
import type { Destination } from '../definition';
import { refuse } from './lookups';

export async function openDraft({ db, targetId }: Destination): Promise<void> {
  await lockPlan(db, targetId);
  const { status } = await readRecord<PlanSummary>(db, 'planDetails', targetId);
  if (status !== 'draft') {
    refuse({ code: 'plan_published' });
  }
}

export function coursesOf({ db, targetId }: Destination): Promise<Course[]> {
  return selectView<Course>(db, 'courseDetails')
    .where('planId', '=', targetId)
    .execute();
}
