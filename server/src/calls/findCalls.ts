import type { CallQuery, Page, PageQuery } from '@aulario/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connections';
import { readPage } from '../platform/database/pages';

/** Only the ids, so that applications are counted for one page of calls. */
export function findCalls(
  db: Database,
  callerId: string,
  { search, status, accepting, applied, mine, ...page }: CallQuery & PageQuery,
): Promise<Page<{ id: string }>> {
  const appliedTo = db
    .selectFrom('callApplications')
    .select('callId')
    .where('teacherId', '=', callerId);
  const calls = db
    .selectFrom('teachingCalls')
    .select('id')
    .where(({ and }) => and({ status }))
    .$if(!!search, query =>
      query.where(
        sql<SqlBool>`search_text like all (app.search_patterns(${search}))`,
      ),
    )
    .$if(!!accepting, query =>
      query.where(
        sql<SqlBool>`status = 'open' and deadline >= (select app.today())`,
      ),
    )
    .$if(applied !== undefined, query =>
      query.where('id', applied ? 'in' : 'not in', appliedTo),
    )
    .$if(!!mine, query =>
      query.where(
        sql<SqlBool>`program_id = any (array(select app.directed_programs()))`,
      ),
    );
  return readPage(calls, page, { by: sql`created_at`, direction: 'desc' });
}
