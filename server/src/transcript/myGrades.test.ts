import { daysFromToday, sharedWorld } from '../../../test/server';

const world = sharedWorld();

it('lists the courses of the current term, or of the one named', async () => {
  const plan = await world.given.plan(await world.given.program());
  const term = await world.given.term();
  const section = await world.given.section(plan.courses.A, term);
  const student = await world.given.student(plan, term);
  await world.given.enrollment(student, section);
  const gradesOf = async (query = {}) =>
    (await student.api.transcript.listMyGrades({ query })).items;

  expect(await gradesOf()).toMatchObject([
    { courseCode: 'A', assessments: [], result: null },
  ]);
  const later = await world.given.term({ start: daysFromToday(80) });
  expect(await gradesOf({ termId: later.id })).toEqual([]);
});
