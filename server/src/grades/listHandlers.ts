import type { gradesRoutes } from '@aulario/contract';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../platform/database/connections';
import { readPage, singlePage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';
import { selectGradeBooks } from './gradeBooks';

// The padding puts group 2 before group 10.
export const BY_COURSE = sql`(fold(course_name) || lpad(group_label, 30)) collate "C"`;

/** A section without students has nothing to submit. */
const selectDue = (
  db: Database,
  termId: string,
): ReturnType<typeof selectGradeBooks> =>
  selectGradeBooks(db).where('termId', '=', termId).where('enrolled', '>', 0);

export const listHandlers = {
  listMyGradeBooks: async ({ db, query }) =>
    singlePage(
      await selectGradeBooks(db)
        .where(
          query.termId
            ? sql<SqlBool>`term_id = ${query.termId}`
            : sql<SqlBool>`(term_id = (select app.current_term_id()) or state in ('open', 'reopened'))`,
        )
        .where(sql<SqlBool>`id = any (array(select app.taught_sections()))`)
        .orderBy(BY_COURSE)
        .execute(),
    ),

  listGradeBooks: ({ db, query }) =>
    readPage(
      selectDue(db, query.termId)
        .$if(Boolean(query.search), books =>
          books.where(
            sql<SqlBool>`id = any (array(select app.sections_matching(${query.termId}, ${query.search})))`,
          ),
        )
        .$if(query.submitted !== undefined, books =>
          books.where('state', query.submitted ? '=' : '<>', 'submitted'),
        ),
      query,
      { by: BY_COURSE },
    ),

  countSubmissions: ({ db, params }) =>
    selectDue(db, params.id)
      .clearSelect()
      .select(({ fn }) => {
        const count = fn.countAll<number>();
        return [
          count.filterWhere('state', '=', 'submitted').as('submitted'),
          count.filterWhere('state', '<>', 'submitted').as('unsubmitted'),
        ];
      })
      .executeTakeFirstOrThrow(),
} satisfies Partial<Handlers<typeof gradesRoutes>>;
