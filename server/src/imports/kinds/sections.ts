import {
  line,
  MAX_CO_TEACHERS,
  newSection,
  roomFields,
  shortCode,
  type PersonRef,
} from '@aulario/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import {
  callFunction,
  rowsOfFunction,
} from '../../platform/database/functions';
import { defineKind, type Destination } from '../definition';
import { finder, refuse } from './lookups';
import { readOffer, readTerm, type OfferedSection } from './termOffer';

export const sectionRow = z.object({
  courseCode: shortCode,
  groupLabel: newSection.shape.groupLabel.unwrap().unwrap(),
  capacity: newSection.shape.capacity,
  teachers: z
    .array(line(254))
    .max(MAX_CO_TEACHERS + 1)
    .optional(),
  room: roomFields.shape.name.optional(),
  reference: shortCode.optional(),
});

/** Finds a course in the newest published plan that has it, among the importer's programs. */
async function courseFinder({
  db,
  programId,
}: Destination): Promise<
  (code: string) => { id: string; name: string } | undefined
> {
  const courses = await db
    .selectFrom('courses as c')
    .innerJoin('studyPlans as plan', 'plan.id', 'c.planId')
    .select(['c.id', 'c.code', 'c.name'])
    .where('plan.status', '=', 'published')
    .where(sql<boolean>`plan.program_id in (select app.directed_programs())`)
    .where(({ and }) => and({ 'plan.programId': programId }))
    .orderBy('plan.version')
    .orderBy('plan.id')
    .execute();
  return finder(courses, course => course.code);
}

function teachersOf({
  teacherId,
  teacherName,
  coTeachers,
}: OfferedSection): PersonRef[] {
  return teacherId
    ? [{ id: teacherId, fullName: teacherName ?? '' }, ...coTeachers]
    : coTeachers;
}

/** The section's teacher comes first, and the order of the others means nothing. */
function namesOf(teachers: PersonRef[]): string[] {
  const names = [
    ...new Map(teachers.map(({ id, fullName }) => [id, fullName])).values(),
  ];
  return [...names.slice(0, 1), ...names.slice(1).sort()];
}

export const sections = defineKind({
  row: sectionRow,
  identity: ['courseCode', 'groupLabel'],
  together: [],
  rowsPerWrite: 200,
  mails: true,
  blame: {
    not_a_teacher: 'teachers',
    teacher_clash: 'teachers',
    teacher_enrolled: 'teachers',
    room_clash: 'room',
    room_too_small: 'room',
  },
  open: readTerm,

  async plan(rows, context) {
    const { findSection, findRoom } = await readOffer(context);
    const findCourse = await courseFinder(context);
    const named = [...new Set(rows.flatMap(row => row.teachers ?? []))];
    const findTeacher = finder(
      await rowsOfFunction<PersonRef & { name: string }>(
        context.db,
        'find_teachers',
        named,
      ),
      teacher => teacher.name,
    );

    return ({ courseCode, groupLabel, capacity, reference, ...row }) => {
      const known = findSection(courseCode, groupLabel);
      const course = known
        ? { id: known.courseId, name: known.courseName }
        : (findCourse(courseCode) ??
          refuse({ code: 'course_not_offerable', field: 'courseCode' }));
      const present = known ? teachersOf(known) : [];
      const teachers = row.teachers?.map(name => {
        const teacher =
          present.find(({ fullName }) => fullName === name) ??
          findTeacher(name) ??
          refuse({ code: 'unknown_teacher', field: 'teachers', name });
        // A namesake of a present teacher goes by what the file says, or the change would not show.
        const isNamesake =
          present.every(({ id }) => id !== teacher.id) &&
          present.some(({ fullName }) => fullName === teacher.fullName);
        return isNamesake ? { id: teacher.id, fullName: name } : teacher;
      });
      const ids = teachers?.map(({ id }) => id);
      const room = findRoom(row.room);
      return {
        label: `${course.name} · ${groupLabel}`,
        before: known && {
          ...known,
          teachers: namesOf(present),
          room: known.roomName,
        },
        after: {
          capacity,
          teachers: teachers && namesOf(teachers),
          room: room?.name,
          reference,
        },
        write: {
          id: known?.id,
          reference,
          identity: {
            courseId: course.id,
            termId: context.targetId,
            groupLabel,
          },
          fields: {
            capacity,
            teacherId: ids?.[0],
            coTeacherIds: ids?.slice(1),
            roomId: room?.id,
          },
        },
      };
    };
  },

  async write(writes, { db, targetId: termId }) {
    for (const { id, reference, identity, fields } of writes) {
      const saved = await (id
        ? callFunction<{ id: string }>(db, 'update_section', id, fields)
        : callFunction<{ id: string }>(db, 'create_section', {
            ...identity,
            ...fields,
          }));
      if (reference) {
        await db
          .insertInto('sectionReferences')
          .values({ sectionId: saved.id, termId, reference })
          .onConflict(conflict =>
            conflict.column('sectionId').doUpdateSet({ reference }),
          )
          .execute();
      }
    }
  },
});
