import type { HistoryEntry, historyRoutes } from '@aulario/contract';
import { sql } from 'kysely';
import { readPage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';
import { Refusal } from '../platform/refusal';

// People are logged by e-mail and students by code, which few readers would recognise.
const subjectName = sql`concat_ws(' · ', nullif(app.person_name(case subject
  when 'user' then subject_id
  when 'student_record' then (select user_id from student_records where id = subject_id)
end), ''), subject_name)`;

export const historyHandlers: Handlers<typeof historyRoutes> = {
  listHistory: ({ db, caller, query: { subject, subjectId, ...page } }) => {
    // Anyone else would scan the whole log for the few entries that they may read.
    if (!subjectId && !caller.roles.includes('registrar')) {
      throw new Refusal({ code: 'forbidden' });
    }
    const entries = db
      .selectFrom('changeLog')
      .select(['id', 'at', 'subject', 'subjectId', 'changes', 'reason'])
      .select(subjectName.as('subjectName'))
      .select(sql`app.person_name(actor_id)`.as('actorName'))
      .where(({ and }) => and({ subject, subjectId }))
      .$castTo<HistoryEntry>();
    return readPage(entries, page, { by: sql`id`, direction: 'desc' });
  },
};
