import type { registryRoutes, StudentRecord } from '@aulario/contract';
import { sql } from 'kysely';
import { callFunction } from '../platform/database/functions';
import { readFunctionPage, singlePage } from '../platform/database/pages';
import { readRecord, selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const VIEW = 'studentRecordDetails';
const records = recordHandlers<'studentRecords', StudentRecord>(
  'studentRecords',
  VIEW,
);

export const studentRecordHandlers = {
  listStudentRecords: async ({ db, query }) => {
    const filters = [query.search, query.userId, query.programId, query.status];
    const found = await readFunctionPage<{ id: string }>(
      db,
      'search_student_records',
      filters,
      query,
    );
    const ids = found.items.map(({ id }) => id);
    const items = await selectView<StudentRecord>(db, VIEW)
      .where('id', '=', sql<string>`any(${ids})`)
      .orderBy(sql`array_position(${ids}, id)`)
      .execute();
    return { ...found, items };
  },

  listMyRecords: async ({ db, caller }) =>
    singlePage(
      await selectView<StudentRecord>(db, VIEW)
        .where('userId', '=', caller.id)
        .orderBy('createdAt', 'desc')
        .execute(),
    ),

  createStudentRecord: async ({
    db,
    body: { userId, planId, termId, studentCode = null },
  }) =>
    readRecord<StudentRecord>(
      db,
      VIEW,
      await callFunction(
        db,
        'matriculate',
        userId,
        planId,
        termId,
        studentCode,
      ),
    ),

  getStudentRecord: records.get,
  updateStudentRecord: records.update,
} satisfies Partial<Handlers<typeof registryRoutes>>;
