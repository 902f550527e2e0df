import {
  courseFields,
  requisiteKind,
  shortCode,
  type CourseRequisite,
} from '@aulario/contract';
import { z } from 'zod';
import { patchRecord } from '../../platform/database/records';
import { defineKind, type Step } from '../definition';
import { coursesOf, openDraft } from './draftPlan';
import { finder, refuse } from './lookups';

interface Requirement {
  courseId: string;
  link?: CourseRequisite;
  minCredits?: number;
}

export const requisites = defineKind({
  row: z.object({
    courseCode: shortCode,
    kind: z.enum([...requisiteKind.options, 'credits']),
    requiredCode: shortCode.optional(),
    minCredits: courseFields.shape.minCredits,
  }),
  identity: ['requiredCode', 'courseCode'],
  rowsPerWrite: 100,
  open: openDraft,

  async plan(_rows, context) {
    const find = finder(await coursesOf(context), course => course.code);

    return ({
      courseCode,
      kind,
      requiredCode,
      minCredits,
    }): Step<Requirement> => {
      const course =
        find(courseCode) ??
        refuse({ code: 'unknown_course', field: 'courseCode' });
      if (kind === 'credits') {
        return {
          label: course.name,
          before:
            course.minCredits > 0 || minCredits === 0 ? course : undefined,
          after: {
            minCredits:
              minCredits ?? refuse({ code: 'required', field: 'minCredits' }),
          },
          write: { courseId: course.id, minCredits },
        };
      }
      const field = 'requiredCode';
      const required =
        find(requiredCode ?? refuse({ code: 'required', field })) ??
        refuse({ code: 'unknown_course', field });
      return {
        label: course.name,
        before: course.requisites
          .filter(link => link.requiredCourseId === required.id)
          .map(link => ({ ...link, requiredCode }))[0],
        after: { kind, requiredCode },
        write: {
          courseId: course.id,
          link: { requiredCourseId: required.id, kind },
        },
      };
    };
  },

  async write(writes, { db }) {
    for (const { courseId, link, minCredits } of writes) {
      await patchRecord(db, 'courses', courseId, { minCredits });
      if (link) {
        await db
          .deleteFrom('requisites')
          .where('courseId', '=', courseId)
          .where('requiredCourseId', '=', link.requiredCourseId)
          .execute();
        await db
          .insertInto('requisites')
          .values({ ...link, courseId })
          .execute();
      }
    }
  },
});
