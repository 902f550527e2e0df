import type { plannerRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const plannerHandlers: Handlers<typeof plannerRoutes> = {
  getTimetablePlan: {
    sqlFunction: 'timetable_plan',
    args: ({ params, query }) => [params.id, query.recordId],
  },

  saveTimetablePlan: {
    sqlFunction: 'save_timetable_plan',
    args: ({ params, body }) => [
      params.id,
      body.recordId,
      body.courseCodes,
      body.sectionIds,
      body.preferences,
    ],
  },
};
