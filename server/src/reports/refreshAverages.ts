import { sql } from 'kysely';
import type { Job } from '../platform/jobs';

/** Reports are right without it. It keeps them quick. */
export const refreshAverages: Job = {
  schedule: '* * * * *',
  run: async (_payload, { db }) => {
    await sql`select internal.refresh_low_averages()`.execute(db);
  },
};
