import type {
  CourseOrder,
  CourseReport,
  LowAverage,
  Page,
  reportsRoutes,
  RoomReport,
  RouteRequest,
  SectionReport,
} from '@aulario/contract';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { BY_COURSE } from '../grades/listHandlers';
import type { Database } from '../platform/database/connections';
import { matching, readPage } from '../platform/database/pages';

type QueryOf<Name extends keyof typeof reportsRoutes> = RouteRequest<
  (typeof reportsRoutes)[Name]
>['query'];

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

export function rankCourses(
  db: Database,
  query: QueryOf<'listCourseReports'>,
): Promise<Page<CourseReport>> {
  return readPage(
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
  );
}

export function rankRooms(
  db: Database,
  query: QueryOf<'listRoomReports'>,
): Promise<Page<RoomReport>> {
  return readPage(
    selectReport<RoomReport>(
      db,
      'report_rooms',
      query.termId,
      query.programId,
    ).where(matching(query.search, 'name')),
    query,
    { by: sql.ref('weeklyHours'), direction: 'desc' },
  );
}

export function findSections(
  db: Database,
  query: QueryOf<'listSectionReports'>,
): Promise<Page<SectionReport>> {
  return readPage(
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
  );
}

export function findLowAverages(
  db: Database,
  query: QueryOf<'listLowAverages'>,
): Promise<Page<LowAverage>> {
  return readPage(
    selectReport<LowAverage>(
      db,
      'report_low_averages',
      query.basis === 'term' ? query.termId : null,
      query.programId,
    ).where(matching(query.search, 'fullName', 'studentCode')),
    query,
    { by: sql.ref('average') },
  );
}
