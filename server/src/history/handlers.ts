import type { HistoryEntry, historyRoutes } from '@aulario/contract';
import { sql } from 'kysely';
import { readPage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';

export const historyHandlers: Handlers<typeof historyRoutes> = {
  listHistory: ({ db, caller, query: { subject, subjectId, ...page } }) => {
    // Anyone else would scan the whole log for the few entries that they may read.
    if (!subjectId && !caller.roles.includes('registrar')) {
      throw new Refusal({ code: 'forbidden' });
    }
    const entries = db
      .selectFrom('changeLog')
      .select([
        'id',
        'at',
        'subject',
        'subjectId',
        'subjectName',
        'changes',
        'reason',
      ])
      .select(sql`app.person_name(actor_id)`.as('actorName'))
      .where(({ and }) => and({ subject, subjectId }))
      .$castTo<HistoryEntry>();
    return readPage(entries, page, { by: sql`id`, direction: 'desc' });
  },
};
