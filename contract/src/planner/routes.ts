import { byId, type Routes } from '../core';
import { planningRecord, savedPlan, timetablePlan } from './schemas';

const ownPlan = {
  path: '/terms/:id/timetable-plan',
  access: ['student'],
  params: byId,
  response: savedPlan,
} as const;

export const plannerRoutes = {
  getTimetablePlan: {
    ...ownPlan,
    method: 'GET',
    summary: 'The courses, preferences and timetable that you saved for a term',
    query: planningRecord,
  },
  saveTimetablePlan: {
    ...ownPlan,
    method: 'PUT',
    summary: 'Replace your plan for a term. It reserves no seat',
    body: timetablePlan.extend(planningRecord.shape),
  },
} as const satisfies Routes;
