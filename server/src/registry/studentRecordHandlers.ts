import type {
  registryRoutes,
  StudentRecord,
  studentRecordQuery,
} from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import { searchWith, singlePage } from '../platform/database/pages';
import {
  readFound,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const VIEW = 'studentRecordDetails';
const records = recordHandlers<'studentRecords', StudentRecord>(
  'studentRecords',
  VIEW,
);

export const findStudentRecords = searchWith<typeof studentRecordQuery>(
  'search_student_records',
  ['search', 'userId', 'programId', 'status'],
);

export const studentRecordHandlers = {
  listStudentRecords: async ({ db, query }) =>
    readFound<StudentRecord>(db, VIEW, await findStudentRecords(db, query)),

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
