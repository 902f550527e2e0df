import { sql } from 'kysely';
import type { Job } from '../platform/jobs';

/** What reads standings or low averages is right without it. It keeps them quick. */
export const refreshStandings: Job = {
  schedule: '* * * * *',
  run: async (_payload, { db }) => {
    await sql`select internal.refresh_standings()`.execute(db);
  },
};
