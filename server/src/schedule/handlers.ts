import type { scheduleRoutes } from '@aulario/contract';
import type { Handlers } from '../platform/http/handler';

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
  getMySchedule: {
    sqlFunction: 'my_schedule',
    args: ({ query }) => [query.termId],
  },
};
