import type { progressRoutes, StudentRecord } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import { readRecord } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { equivalenceHandlers } from './equivalenceHandlers';
import { resultHandlers } from './resultHandlers';

const VIEW = 'studentRecordDetails';

export const progressHandlers: Handlers<typeof progressRoutes> = {
  ...equivalenceHandlers,
  ...resultHandlers,

  getProgress: {
    sqlFunction: 'degree_progress',
    args: ({ params }) => [params.id],
  },

  previewPlanMove: ({ db, params, query }) =>
    callFunction(db, 'preview_plan_move', params.id, query.planId),

  moveToPlan: async ({ db, params: { id }, body: { planId, reason } }) => {
    await callFunction(db, 'move_to_plan', id, planId, reason);
    return readRecord<StudentRecord>(db, VIEW, id);
  },

  changeStatus: async ({ db, params: { id }, body: { status, reason } }) => {
    await callFunction(db, 'change_student_status', id, status, reason);
    return readRecord<StudentRecord>(db, VIEW, id);
  },
};
