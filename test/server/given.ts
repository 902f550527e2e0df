import { addDays, campusTime } from '@aulario/contract';
import type { Database } from '../../server/src/platform/database/connections';

/** By the calendar of an institution that keeps the default zone, as the server counts days. */
export const daysFromToday = days =>
  addDays(campusTime(new Date(), 'America/Bogota').date, days);

export const tablesOf = (owner: Database) => ({
  insert: (table, values) =>
    owner
      .insertInto(table)
      .values(values)
      .returningAll()
      .executeTakeFirstOrThrow(),
  find: (table, id) =>
    owner
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  setStatus: (table, { id }, status) =>
    owner
      .updateTable(table)
      .set({ status })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
});

/** Records that a test starts from, written straight to the tables. Triggers still run. */
export function givenRecords({ insert, find, setStatus }, signedIn) {
  let serial = 0;

  const given = {
    /** Signed in, with `api` and `sql` acting as them. */
    async person(roles, fields = {}) {
      const number = ++serial;
      return signedIn(
        await insert('users', {
          email: `person${number}@university.example`,
          fullName: `Person ${number}`,
          language: 'en',
          roles,
          ...fields,
        }),
      );
    },

    /** Comes with its `director`. */
    async program(fields = {}) {
      const director = await given.person(['director']);
      const program = await insert('programs', {
        code: `P${++serial}`,
        name: `Program ${serial}`,
        level: 'undergrad',
        directorId: director.id,
        ...fields,
      });
      return { ...program, director };
    },

    /** Under way, with enrollment and grading open. */
    term: (fields = {}) =>
      insert('terms', {
        name: `Term ${++serial}`,
        start: daysFromToday(-30),
        end: daysFromToday(90),
        admissionsOpen: false,
        enrollOpen: true,
        gradesOpen: true,
        ...fields,
      }),

    room: (fields = {}) =>
      insert('rooms', { name: `Room ${++serial}`, capacity: 40, ...fields }),

    /** `plan(program, { A: {}, B: { credits: 4, pre: ['A'] } })`, whose `courses` go by code. */
    async plan(
      program,
      outline = { A: {} },
      { status = 'published', version = 1 } = {},
    ) {
      const plan = await insert('studyPlans', {
        programId: program.id,
        version,
      });
      const courses = {};
      for (const [code, { pre: _pre, co: _co, ...fields }] of Object.entries(
        outline,
      )) {
        courses[code] = await insert('courses', {
          planId: plan.id,
          code,
          name: code,
          credits: 3,
          semester: 1,
          ...fields,
        });
      }
      for (const [code, course] of Object.entries(outline)) {
        for (const kind of ['pre', 'co']) {
          for (const required of course[kind] ?? []) {
            await insert('requisites', {
              courseId: courses[code].id,
              requiredCourseId: courses[required].id,
              kind,
            });
          }
        }
      }
      return { ...(await setStatus('studyPlans', plan, status)), courses };
    },

    /** A person with a `record` on the plan. */
    async student(plan, term, fields = {}) {
      const person = await given.person(['student'], fields);
      return { ...person, record: await given.record(person, plan, term) };
    },

    record: (person, plan, term, fields = {}) =>
      insert('studentRecords', {
        userId: person.id,
        programId: plan.programId,
        planId: plan.id,
        entryTermId: term.id,
        studentCode: `S${++serial}`,
        ...fields,
      }),

    /** Published unless told otherwise. `slots` are `{ weekday, startMin, endMin }`. */
    async section(
      course,
      term,
      { slots = [], status = 'published', ...fields } = {},
    ) {
      const section = await insert('sections', {
        courseId: course.id,
        courseCode: course.code,
        courseName: course.name,
        programId: (await find('studyPlans', course.planId)).programId,
        termId: term.id,
        groupLabel: String(++serial),
        capacity: 30,
        ...fields,
      });
      for (const slot of slots) {
        await insert('slots', { sectionId: section.id, ...slot });
      }
      return status === 'draft'
        ? section
        : setStatus('sections', section, status);
    },

    enrollment: (student, section) =>
      insert('enrollments', {
        studentId: student.id,
        recordId: student.record.id,
        sectionId: section.id,
        termId: section.termId,
        courseCode: section.courseCode,
      }),

    assessment: (section, name, weight) =>
      insert('assessments', {
        sectionId: section.id,
        position: ++serial,
        name,
        weight,
      }),

    result: (student, course, term, finalScore) =>
      insert('courseResults', {
        recordId: student.record.id,
        termId: term.id,
        courseCode: course.code,
        courseName: course.name,
        credits: course.credits,
        finalScore,
        passed: finalScore === null || finalScore >= 3,
      }),
  };
  return given;
}
