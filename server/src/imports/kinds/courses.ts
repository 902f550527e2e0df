import {
  courseFields,
  electiveGroupFields,
  fold,
  validate,
} from '@aulario/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { patchRecord } from '../../platform/database/records';
import { Refusal } from '../../platform/refusal';
import { defineKind, type Destination } from '../definition';
import { coursesOf, openDraft } from './draftPlan';
import { finder } from './lookups';

const withSemester = courseFields.pick({ semester: true });

async function electiveGroupId(
  { db, targetId: planId }: Destination,
  name: string,
): Promise<string> {
  await db
    .insertInto('electiveGroups')
    .values({ planId, name, requiredCredits: 0 })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { id } = await db
    .selectFrom('electiveGroups')
    .select('id')
    .where('planId', '=', planId)
    .where(sql<boolean>`fold(name) = fold(${name})`)
    .executeTakeFirstOrThrow();
  return id;
}

export const courses = defineKind({
  row: courseFields
    .pick({ code: true, name: true, credits: true, minCredits: true })
    .extend({
      // Plans give an elective any semester, such as 99, or none.
      semester: z.unknown().optional(),
      electiveGroup: electiveGroupFields.shape.name.optional(),
    }),
  needs: ['semester'],
  identity: ['code'],
  together: [],
  rowsPerWrite: 100,
  open: openDraft,

  async plan(rows, context) {
    const groups = await context.db
      .selectFrom('electiveGroups')
      .select(['id', 'name'])
      .where('planId', '=', context.targetId)
      .execute();
    const groupNames = new Map(groups.map(({ name }) => [fold(name), name]));
    const known = (await coursesOf(context)).map(course => ({
      ...course,
      electiveGroup: groups.find(({ id }) => id === course.electiveGroupId)
        ?.name,
    }));
    const find = finder(known, course => course.code);
    const outcome = new Map(
      [...known, ...rows].map(course => [course.code, course]),
    );
    const lastSemester = Math.max(
      ...[...outcome.values()].map(
        course => withSemester.safeParse(course).data?.semester ?? 1,
      ),
    );

    return row => {
      const before = find(row.code);
      const own = validate(withSemester, row);
      if (own.faults && !row.electiveGroup && !before?.electiveGroup) {
        throw new Refusal(own.faults);
      }
      const groupKey = fold(row.electiveGroup ?? '');
      const opensGroup = groupKey !== '' && !groupNames.has(groupKey);
      if (row.electiveGroup && opensGroup) {
        groupNames.set(groupKey, row.electiveGroup);
      }
      const after = {
        ...row,
        semester: own.faults
          ? (before?.semester ?? lastSemester)
          : own.value.semester,
        electiveGroup: groupNames.get(groupKey),
      };
      return {
        label: row.name,
        before,
        after,
        write: { ...after, id: before?.id },
        notes: [
          Boolean(own.faults) &&
            !before && {
              code: 'placed_in_last_semester',
              field: 'semester',
              semester: lastSemester,
            },
          opensGroup && { code: 'new_elective_group', field: 'electiveGroup' },
        ],
      };
    };
  },

  async write(writes, context) {
    const { db, targetId: planId } = context;
    for (const { id, electiveGroup, ...course } of writes) {
      const fields = {
        ...course,
        electiveGroupId:
          electiveGroup && (await electiveGroupId(context, electiveGroup)),
      };
      await (id
        ? patchRecord(db, 'courses', id, fields)
        : db
            .insertInto('courses')
            .values({ ...fields, planId })
            .execute());
    }
  },
});
