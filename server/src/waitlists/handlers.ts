import type { waitlistsRoutes } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import type { Handlers } from '../platform/http/handler';

export const waitlistsHandlers: Handlers<typeof waitlistsRoutes> = {
  join: {
    sqlFunction: 'join_waitlist',
    args: ({ params, body }) => [params.id, body.recordId],
  },

  leave: ({ db, params }) => callFunction(db, 'leave_waitlist', params.id),
};
