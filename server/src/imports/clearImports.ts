import { sql } from 'kysely';
import type { Job } from '../platform/jobs';

/** A report quotes its file, so it is not kept for long. The change log keeps what was imported. */
export const clearImports: Job = {
  schedule: '37 * * * *',
  run: async (_payload, { db }) => {
    await db
      .deleteFrom('imports')
      .where(
        sql<boolean>`created_at < now() - case when dry_run then interval '1 day' else '30 days' end`,
      )
      .execute();
  },
};
