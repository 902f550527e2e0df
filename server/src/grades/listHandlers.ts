import type { gradesRoutes } from '@aulario/contract';
import { sql, type SqlBool } from 'kysely';
import { searchWith, singlePage } from '../platform/database/pages';
import { readFound } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { GRADE_BOOKS, selectGradeBooks } from './gradeBooks';

export const BY_COURSE = sql`app.section_order(course_name, group_label) collate "C"`;

const searchGradeBooks = searchWith<typeof gradesRoutes.listGradeBooks.query>(
  'search_grade_books',
  ['termId', 'search', 'submitted'],
);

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

  listGradeBooks: async ({ db, query }) =>
    readFound(db, GRADE_BOOKS, await searchGradeBooks(db, query)),

  // A section without students has nothing to submit.
  countSubmissions: ({ db, params }) =>
    selectGradeBooks(db)
      .where('termId', '=', params.id)
      .where('enrolled', '>', 0)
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
