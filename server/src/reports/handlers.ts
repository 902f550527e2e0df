import type {
  CourseOrder,
  CourseReport,
  LowAverage,
  reportsRoutes,
  RoomReport,
  SectionReport,
} from '@aulario/contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { BY_COURSE } from '../grades/listHandlers';
import type { Database } from '../platform/database/connections';
import { callFunction } from '../platform/database/functions';
import { matching, readPage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';

type Report<Row> = SelectQueryBuilder<{ report: Row }, 'report', Row>;

/** A report is ranked by figures that exist only once all its rows do, so it is paged afterwards. */
function selectReport<Row>(
  db: Database,
  name: string,
  ...args: unknown[]
): Report<Row> {
  const rows = sql`${sql.id('app', name)}(${sql.join(args.map(arg => arg ?? null))})`;
  return db.selectFrom(rows.as('report')).selectAll() as unknown as Report<Row>;
}

const FILLED = sql`round(enrolled::numeric / greatest(capacity, 1), 6)`;

const COURSE_ORDERS: Record<CourseOrder, Expression<unknown>> = {
  fullest: sql`1 - ${FILLED}`,
  emptiest: FILLED,
  hardest: sql`round(passed::numeric / greatest(graded, 1), 6)`,
};

export const reportsHandlers: Handlers<typeof reportsRoutes> = {
  getReportSummary: ({ db, query: { termId, programId = null } }) =>
    callFunction(db, 'report_summary', termId, programId),

  listCourseReports: ({ db, query }) =>
    readPage(
      selectReport<CourseReport>(
        db,
        'report_courses',
        query.termId,
        query.programId,
      )
        .where(matching(query.search, 'name', 'id'))
        .$if(query.order === 'hardest', courses =>
          courses.where('graded', '>', 0),
        ),
      query,
      { by: COURSE_ORDERS[query.order] },
    ),

  listRoomReports: ({ db, query }) =>
    readPage(
      selectReport<RoomReport>(
        db,
        'report_rooms',
        query.termId,
        query.programId,
      ).where(matching(query.search, 'name')),
      query,
      { by: sql.ref('weeklyHours'), direction: 'desc' },
    ),

  listSectionReports: ({ db, query }) =>
    readPage(
      selectReport<SectionReport>(
        db,
        'report_sections',
        query.termId,
        query.programId,
        query.courseCode,
        query.roomId,
      ),
      query,
      { by: BY_COURSE },
    ),

  listLowAverages: ({ db, query }) =>
    readPage(
      selectReport<LowAverage>(
        db,
        'report_low_averages',
        query.basis === 'term' ? query.termId : null,
        query.programId,
      ).where(matching(query.search, 'fullName', 'studentCode')),
      query,
      { by: sql.ref('average') },
    ),
};
