import type { enrollmentRoutes, RecordEnrollment } from '@aulario/contract';
import { sql } from 'kysely';
import { callFunction } from '../platform/database/functions';
import { readPage } from '../platform/database/pages';
import { selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';

export const enrollmentHandlers: Handlers<typeof enrollmentRoutes> = {
  listSections: {
    sqlFunction: 'term_offer',
    args: ({ query: { termId, recordId, cursor, limit, all = false } }) => [
      termId,
      recordId,
      cursor || null,
      limit,
      all,
    ],
  },

  enroll: {
    sqlFunction: 'enroll',
    checksRole: true,
    args: ({ body }) => [body.sectionId, body.recordId],
  },

  enrollBatch: {
    sqlFunction: 'enroll_batch',
    args: ({ body }) => [body.sectionIds, body.recordId],
  },

  drop: ({ db, params, body: { together, reason = null } }) =>
    callFunction(db, 'drop_enrollment', params.id, together, reason),

  swap: {
    sqlFunction: 'swap_enrollment',
    args: ({ params, body }) => [params.id, body.sectionId],
  },

  listRecordEnrollments: async ({ db, params, query }) => {
    const { userId } = await db
      .selectFrom('studentRecords')
      .select('userId')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow();
    return readPage(
      selectView<RecordEnrollment>(db, 'enrollmentDetails')
        .where('studentId', '=', userId)
        .where('recordId', '=', params.id)
        // Each status has its own index by student.
        .where(sql<boolean>`(status = 'active' or status = 'dropped')`),
      query,
      { by: sql.ref('createdAt'), direction: 'desc' },
    );
  },
};
