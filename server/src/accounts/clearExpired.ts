import { sql } from 'kysely';
import type { Job } from '../platform/jobs';

export const clearExpired: Job = {
  schedule: '17 * * * *',
  run: async (_payload, { db }) => {
    await sql`select internal.clear_expired()`.execute(db);
  },
};
