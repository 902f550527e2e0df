import type {
  Course,
  plansRoutes,
  PlanSummary,
  StudyPlan,
} from '@aulario/contract';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import { alphabetically, matching, readPage } from '../platform/database/pages';
import {
  patchRecord,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { lockPlan } from './lockPlan';

// One key for paging: the program, then the version counted down.
const BY_PROGRAM_NEWEST_FIRST = {
  by: sql`array[fold(program_name), program_id::text, (999999 - version)::text]`,
};

async function readPlan(db: Database, id: string): Promise<StudyPlan> {
  const byName = alphabetically('name').by;
  return {
    ...(await readRecord<PlanSummary>(db, 'planDetails', id)),
    courses: await selectView<Course>(db, 'courseDetails')
      .where('planId', '=', id)
      .orderBy('semester')
      .orderBy(byName)
      .orderBy('code')
      .execute(),
    electiveGroups: await db
      .selectFrom('electiveGroups')
      .selectAll()
      .where('planId', '=', id)
      .orderBy(byName)
      .execute(),
  };
}

async function startPlan(
  db: Database,
  programId: string,
  sourceId: string | null,
): Promise<StudyPlan> {
  return readPlan(
    db,
    await callFunction<string>(db, 'start_plan', programId, sourceId),
  );
}

export const planHandlers = {
  listPlans: ({ db, query: { programId, status, mine, ...query } }) =>
    readPage(
      selectView<PlanSummary>(db, 'planDetails')
        .where(({ and }) => and({ programId, status, mine: mine || undefined }))
        .where(matching(query.search, 'programName')),
      query,
      BY_PROGRAM_NEWEST_FIRST,
    ),

  getPlan: ({ db, params }) => readPlan(db, params.id),

  createPlan: ({ db, body }) => startPlan(db, body.programId, null),

  createVersion: async ({ db, params: { id } }) => {
    const { programId } = await readRecord<PlanSummary>(db, 'planDetails', id);
    return startPlan(db, programId, id);
  },

  publishPlan: async ({ db, params: { id } }) => {
    await lockPlan(db, id);
    await patchRecord(db, 'studyPlans', id, { status: 'published' });
    return readPlan(db, id);
  },

  deletePlan: async ({ db, params: { id } }) => {
    await lockPlan(db, id);
    await db.deleteFrom('studyPlans').where('id', '=', id).execute();
  },
} satisfies Partial<Handlers<typeof plansRoutes>>;
