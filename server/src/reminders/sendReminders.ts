import { sql } from 'kysely';
import type { Job } from '../platform/jobs';

export const sendReminders: Job = {
  schedule: '* * * * *',
  run: async (_payload, { db }) => {
    await sql`select internal.send_reminders(now())`.execute(db);
  },
};
