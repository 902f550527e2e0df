import type { Course, CourseRequisite, plansRoutes } from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { patchRecord, readRecord } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { lockPlan, lockPlanOf } from './lockPlan';

async function replaceRequisites(
  db: Database,
  courseId: string,
  requisites: CourseRequisite[],
): Promise<void> {
  await db.deleteFrom('requisites').where('courseId', '=', courseId).execute();
  if (requisites.length > 0) {
    await db
      .insertInto('requisites')
      .values(requisites.map(requisite => ({ ...requisite, courseId })))
      .execute();
  }
}

export const courseHandlers = {
  createCourse: async ({
    db,
    params,
    body: { requisites = [], ...fields },
  }) => {
    await lockPlan(db, params.id);
    const { id } = await db
      .insertInto('courses')
      .values({ ...fields, planId: params.id })
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceRequisites(db, id, requisites);
    return readRecord<Course>(db, 'courseDetails', id);
  },

  updateCourse: async ({
    db,
    params: { id },
    body: { requisites, ...fields },
  }) => {
    await lockPlanOf(db, 'courses', id);
    await patchRecord(db, 'courses', id, fields);
    if (requisites) {
      await replaceRequisites(db, id, requisites);
    }
    return readRecord<Course>(db, 'courseDetails', id);
  },

  deleteCourse: async ({ db, params: { id } }) => {
    await lockPlanOf(db, 'courses', id);
    await db.deleteFrom('courses').where('id', '=', id).execute();
  },

  createRequisite: async ({ db, body }) => {
    await lockPlanOf(db, 'courses', body.courseId);
    return db
      .insertInto('requisites')
      .values(body)
      .returningAll()
      .executeTakeFirstOrThrow();
  },

  deleteRequisite: async ({ db, params }) => {
    await lockPlanOf(db, 'courses', params.courseId);
    await db
      .deleteFrom('requisites')
      .where(({ and }) => and(params))
      .returning('kind')
      .executeTakeFirstOrThrow();
  },
} satisfies Partial<Handlers<typeof plansRoutes>>;
