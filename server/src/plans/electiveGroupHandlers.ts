import type { ElectiveGroup, plansRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';
import { lockPlan, lockPlanOf } from './lockPlan';

const groups = recordHandlers<'electiveGroups', ElectiveGroup>(
  'electiveGroups',
);

export const electiveGroupHandlers = {
  createElectiveGroup: async ({ db, params, body }) => {
    await lockPlan(db, params.id);
    return groups.create({ db, body: { ...body, planId: params.id } });
  },

  updateElectiveGroup: async request => {
    await lockPlanOf(request.db, 'electiveGroups', request.params.id);
    return groups.update(request);
  },

  deleteElectiveGroup: async ({ db, params: { id } }) => {
    await lockPlanOf(db, 'electiveGroups', id);
    await db.deleteFrom('electiveGroups').where('id', '=', id).execute();
  },
} satisfies Partial<Handlers<typeof plansRoutes>>;
