import { historyOf } from './feeds';
import type { World } from './world';

/** A section of course A with its teacher, students and assessments, and short ways to grade it. */
export async function givenClass(
  { given }: World,
  {
    names = ['Ana', 'Beto'],
    weights = { Midterm: 40, Final: 60 },
    outline = { A: {} },
  } = {},
) {
  const program = await given.program();
  const plan = await given.plan(program, outline);
  const term = await given.term();
  const teacher = await given.person(['teacher']);
  const registrar = await given.person(['registrar']);
  const section = await given.section(plan.courses.A, term, {
    teacherId: teacher.id,
    groupLabel: '1',
    capacity: 400,
  });
  const sectionId = section.id;
  const params = { id: sectionId };

  const students = [];
  async function seat(student) {
    const { id } = await given.enrollment(student, section);
    students.push({ ...student, enrollmentId: id });
    return students.at(-1);
  }
  for (const fullName of names) {
    await seat(await given.student(plan, term, { fullName }));
  }

  const setAssessments = async (items, more = {}) =>
    (
      await teacher.api.grades.setAssessments({
        params,
        body: { items, ...more },
      })
    ).items;
  const assessments = await setAssessments(
    Object.entries(weights).map(([name, weight]) => ({ name, weight })),
  );

  /** The student and the assessment go by their position. */
  const entry = (row, column, score, more = {}) => ({
    enrollmentId: students[row].enrollmentId,
    assessmentId: assessments[column].id,
    score,
    ...more,
  });
  const save = (scores, person = teacher) =>
    person.api.grades.saveScores({ body: { sectionId, scores } });

  return {
    ...{ program, plan, term, section, teacher, registrar, students },
    ...{ assessments, seat, setAssessments, entry, save },
    /** One row of scores per student. */
    fill: rows =>
      save(
        rows.flatMap((scores, row) =>
          scores.map((score, column) => entry(row, column, score)),
        ),
      ),
    read: (person = teacher) => person.api.grades.getGradeBook({ params }),
    release: (column, released = true) =>
      teacher.api.grades.releaseAssessment({
        params: { id: assessments[column].id },
        body: { released },
      }),
    submit: () => teacher.api.grades.submitGrades({ body: { sectionId } }),
    reopen: (more = {}) =>
      registrar.api.grades.reopenGrades({
        body: { sectionId, reason: 'Appeal upheld', ...more },
      }),
    closeGrading: () =>
      registrar.api.registry.updateTerm({
        params: { id: term.id },
        body: { gradesOpen: false },
      }),
    history: (id = sectionId) => historyOf(registrar, { id }),
  };
}
