import { sql } from 'kysely';

export const enroll = (student, section, recordId?) =>
  student.api.enrollment.enroll({ body: { sectionId: section.id, recordId } });

export const drop = (person, { id }, body = {}) =>
  person.api.enrollment.drop({ params: { id }, body });

export const offerFor = async (person, term, query = {}) =>
  (
    await person.api.enrollment.listSections({
      query: { termId: term.id, ...query },
    })
  ).items;

export const monday = (startMin, endMin, dates = {}) => ({
  slots: [{ weekday: 1, startMin, endMin, ...dates }],
});

/** A term with one section of each course in the outline, and a student on that plan. */
export async function givenOffer({ given }, outline, sectionFields = {}) {
  const program = await given.program();
  const term = await given.term();
  const plan = await given.plan(program, outline);
  const sections = {};
  for (const [code, course] of Object.entries(plan.courses)) {
    sections[code] = await given.section(course, term, sectionFields[code]);
  }
  return {
    program,
    term,
    plan,
    sections,
    student: await given.student(plan, term),
  };
}

/** Changes a record behind the API's back. */
export const change = ({ owner }, table, { id }, fields) =>
  owner.updateTable(table).set(fields).where('id', '=', id).execute();

export const studentsOf = ({ given }, { plan, term }, length) =>
  Promise.all(Array.from({ length }, () => given.student(plan, term)));

/** The ids of the sections in which a student holds a seat. */
export const seatsOf = async student =>
  (
    await student.sql(
      `select section_id from enrollments where status = 'active' order by course_code`,
    )
  ).map(row => row.section_id);

export const grantExtraSeat = ({ owner }, student, section) =>
  sql`select internal.grant_extra_seat(${student.record.id}, ${section.id})`.execute(
    owner,
  );

export const enrollAll = (student, sections) =>
  student.api.enrollment.enrollBatch({
    body: { sectionIds: sections.map(({ id }) => id) },
  });

export const swap = (student, { id }, section) =>
  student.api.enrollment.swap({
    params: { id },
    body: { sectionId: section.id },
  });

export const join = (student, { id }) =>
  student.api.waitlists.join({ params: { id }, body: {} });

export const leave = (student, { id }) =>
  student.api.waitlists.leave({ params: { id } });

export const editSection = (director, { id }, body) =>
  director.api.offer.updateSection({ params: { id }, body });
