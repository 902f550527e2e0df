import {
  toProblem,
  type BulkOutcome,
  type flowsRoutes,
  type PendingApproval,
  type PendingCount,
  type Reason,
} from '@aulario/contract';
import { sql } from 'kysely';
import type { Database } from '../platform/database/connections';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { readFunctionPage, singlePage } from '../platform/database/pages';
import { reasonsOf } from '../platform/http/errors';
import type { Handlers } from '../platform/http/handler';

/** Undoes a refused write, and nothing before it. Resolves to its reasons. */
async function attempt(
  db: Database,
  write: () => Promise<void>,
): Promise<readonly Reason[] | undefined> {
  let reasons: readonly Reason[] | undefined;
  await sql`savepoint attempt`.execute(db);
  try {
    await write();
  } catch (error) {
    reasons = reasonsOf(error as Error);
    if (!reasons) {
      throw error;
    }
    await sql`rollback to attempt`.execute(db);
  }
  await sql`release attempt`.execute(db);
  return reasons;
}

export const flowsHandlers: Handlers<typeof flowsRoutes> = {
  listPending: ({ db, query }) =>
    readFunctionPage<PendingApproval>(
      db,
      'search_pending',
      [query.search, query.subject],
      query,
    ),

  countPending: async ({ db }) =>
    singlePage(await rowsOfFunction<PendingCount>(db, 'count_pending')),

  moveMany: async ({
    db,
    language,
    body: { subject, move, ids, comment = null },
  }) => {
    const outcome: BulkOutcome = { moved: [], refused: [] };
    // Locking in id order keeps two overlapping batches from deadlocking.
    for (const id of [...new Set(ids)].sort()) {
      const reasons = await attempt(db, () =>
        callFunction(db, 'make_move', subject, id, move, comment),
      );
      if (reasons) {
        const { code, detail } = toProblem(reasons, language);
        outcome.refused.push({ id, code, detail });
      } else {
        outcome.moved.push(id);
      }
    }
    return outcome;
  },
};
