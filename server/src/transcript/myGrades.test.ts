import { daysFromToday, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let plan, term;
beforeAll(async () => {
  plan = await world.given.plan(await world.given.program(), { A: {}, B: {} });
  term = await world.given.term();
});

const gradesOf = async (student, query = {}) =>
  (await student.api.transcript.listMyGrades({ query })).items;

it('lists the courses of the current term, or of the one named', async () => {
  const later = await world.given.term({ start: daysFromToday(80) });
  const student = await world.given.student(plan, term);
  const take = async (...section) =>
    world.given.enrollment(student, await world.given.section(...section));
  await take(plan.courses.A, term);
  await take(plan.courses.B, later);

  expect(await gradesOf(student)).toMatchObject([
    { courseCode: 'A', assessments: [], result: null },
  ]);
  expect(await gradesOf(student, { termId: later.id })).toMatchObject([
    { courseCode: 'B' },
  ]);
});

it('shows a score once it is released, and the result once it is submitted', async () => {
  const teacher = await world.given.person(['teacher']);
  const registrar = await world.given.person(['registrar']);
  const student = await world.given.student(plan, term);
  const { id: enrollmentId, sectionId } = await world.given.enrollment(
    student,
    await world.given.section(plan.courses.A, term, { teacherId: teacher.id }),
  );
  const seen = async () => {
    const [{ assessments, result }] = await gradesOf(student);
    return [...assessments.map(each => [each.score, each.provisional]), result];
  };
  const transcriptTerms = async () =>
    (await student.api.transcript.getMyTranscript({ query: {} })).terms;

  const { items } = await teacher.api.grades.setAssessments({
    params: { id: sectionId },
    body: {
      items: [
        { name: 'Midterm', weight: 40 },
        { name: 'Final', weight: 60 },
      ],
    },
  });
  const save = (index, score) =>
    teacher.api.grades.saveScores({
      body: {
        sectionId,
        scores: [{ enrollmentId, assessmentId: items[index].id, score }],
      },
    });
  const hidden = [null, false];
  await save(0, 4);
  await save(1, 2.5);
  expect(await seen()).toEqual([hidden, hidden, null]);

  await teacher.api.grades.releaseAssessment({
    params: { id: items[0].id },
    body: { released: true },
  });
  expect(await seen()).toEqual([[4, true], hidden, null]);
  expect(await transcriptTerms()).toEqual([]);

  const result = { finalScore: 3.1, passed: true };
  await teacher.api.grades.submitGrades({ body: { sectionId } });
  expect(await seen()).toEqual([[4, false], [2.5, false], result]);
  expect(await transcriptTerms()).toMatchObject([
    { results: [{ ...result, external: false }] },
  ]);

  await registrar.api.grades.reopenGrades({
    body: { sectionId, reason: 'A page of the final was missed' },
  });
  await save(1, 3.5);
  expect((await seen()).slice(1)).toEqual([hidden, result]);
});

it("cannot show a student's courses to anyone else", async () => {
  const student = await world.given.student(plan, term);
  await world.given.enrollment(
    student,
    await world.given.section(plan.courses.A, term),
  );
  const query = 'select app.my_grades($1)::json as reply';
  const classmate = await world.given.student(plan, term);
  const [{ reply }] = await classmate.sql(query, [term.id]);
  expect(reply.items).toEqual([]);
  for (const person of [
    await world.given.person(['registrar']),
    world.anonymous,
  ]) {
    await expect(person.sql(query, [term.id])).rejects.toThrow('forbidden');
  }
});
