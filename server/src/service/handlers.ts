import { APP_SCHEME, type routes } from '@aulario/contract';
import { sql } from 'kysely';
import type { Handlers } from '../platform/http/handler';

export const serviceHandlers: Handlers<typeof routes.service> = {
  health: async ({ db }) => {
    await sql`select`.execute(db);
    return { status: 'ok' };
  },

  openApi: async ({ reply }) => ({ ...reply.server.swagger() }),

  openApp: async ({ query, reply }) => {
    reply.header('location', `${APP_SCHEME}${query.link.slice(1)}`);
  },
};
