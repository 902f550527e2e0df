import {
  workPlanFlow,
  type DueWorkPlan,
  type Filing,
  type FilingCount,
  type HomeProgram,
  type Workload,
  type WorkPlan,
  type workPlansRoutes,
} from '@aulario/contract';
import { moveHandlers } from '../flows/moveHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { readFunctionPage, singlePage } from '../platform/database/pages';
import { readRecord, selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const VIEW = 'workPlanDetails';

const plans = recordHandlers<'workPlans', WorkPlan>('workPlans', VIEW);

async function readHomeProgram(
  db: Database,
  teacherId: string,
): Promise<HomeProgram> {
  const { programId, programName } = await readRecord<HomeProgram>(
    db,
    'homeProgramDetails',
    teacherId,
  );
  return { programId, programName };
}

export const workPlansHandlers: Handlers<typeof workPlansRoutes> = {
  ...moveHandlers(workPlanFlow, (db, id) => readRecord<WorkPlan>(db, VIEW, id)),

  getWorkPlan: plans.get,
  createWorkPlan: ({ db, caller, body }) =>
    plans.create({ db, body: { ...body, teacherId: caller.id } }),
  updateWorkPlan: plans.update,
  deleteWorkPlan: plans.remove,

  getMyWorkPlan: async ({ db, caller, query: { termId } }) => {
    const plan = await selectView<WorkPlan>(db, VIEW)
      .where('teacherId', '=', caller.id)
      .where('termId', '=', termId)
      .executeTakeFirst();
    return {
      plan: plan ?? null,
      workload:
        plan?.workload ??
        (await callFunction<Workload>(db, 'workload', caller.id, termId)),
    };
  },

  listDueWorkPlans: async ({ db }) =>
    singlePage(
      await selectView<DueWorkPlan>(db, 'dueWorkPlanDetails')
        .orderBy('termName')
        .execute(),
    ),

  listFilings: ({ db, query }) =>
    readFunctionPage<Filing>(
      db,
      'search_filings',
      [query.termId, query.search, query.status],
      query,
    ),

  countFilings: async ({ db, query }) => ({
    ...singlePage(
      await rowsOfFunction<FilingCount>(db, 'count_filings', query.termId),
    ),
    withoutProgram: await callFunction<number>(
      db,
      'count_teachers_without_program',
    ),
  }),

  getHomeProgram: ({ db, params }) => readHomeProgram(db, params.id),

  setHomeProgram: async ({ db, params, body }) => {
    await callFunction(db, 'set_home_program', params.id, body.programId);
    return readHomeProgram(db, params.id);
  },
};
