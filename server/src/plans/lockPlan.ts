import type { Database } from '../platform/database/connections';
import { Refusal } from '../platform/refusal';

/**
 * Locks a plan that the caller directs. The triggers would too, but only after
 * a course's own row, and two edits that lock in opposite orders deadlock.
 */
export async function lockPlan(db: Database, id: string): Promise<void> {
  const plan = db.selectFrom('studyPlans').select('id').where('id', '=', id);
  if (!(await plan.forNoKeyUpdate().executeTakeFirst())) {
    const isVisible = await plan.executeTakeFirst();
    throw new Refusal({ code: isVisible ? 'forbidden' : 'not_found' });
  }
}

export async function lockPlanOf(
  db: Database,
  table: 'courses' | 'electiveGroups',
  id: string,
): Promise<void> {
  const { planId } = await db
    .selectFrom(table)
    .select('planId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await lockPlan(db, planId);
}
