import fc from 'fast-check';
import { sharedWorld } from '../../../test/server';
import {
  change,
  enroll,
  givenOffer,
  offerFor,
} from '../../../test/server/enrollment';
import {
  givenPlanWithElectives,
  givenRegistrar,
  progressOf,
  statesOf,
  transcriptOf,
} from '../../../test/server/progress';

const world = sharedWorld();
let registrar, program, plan, term;
beforeAll(async () => {
  registrar = await givenRegistrar(world);
  await world.owner.updateTable('institution').set({ minCredits: 0 }).execute();
  program = await world.given.program();
  term = await world.given.term();
  plan = await givenPlanWithElectives(
    world,
    program,
    {
      A: { credits: 4 },
      SPORT: { credits: 0 },
      THESIS: { credits: 6, semester: 2 },
      X: {},
      Y: {},
      Z: { credits: 2 },
    },
    { Arts: { needs: 3, of: ['X', 'Y'] }, Labs: { needs: 2, of: ['Z'] } },
  );
});

async function studentWhoPassed(codes, on = plan, fields = {}) {
  const student = await world.given.student(on, term, fields);
  for (const code of codes) {
    await world.given.result(student, on.courses[code], term, 4);
  }
  return student;
}

const completed = async (search, programId = null) =>
  (
    await registrar.sql(
      'select id from app.search_completed_records($1, $2, null, null, 50)',
      [search, programId],
    )
  ).map(row => row.id);

it('lets spare electives of one group make up for nothing else', async () => {
  expect(
    await progressOf(
      await studentWhoPassed(['A', 'SPORT', 'THESIS', 'X', 'Y']),
    ),
  ).toMatchObject({
    totalCredits: 15,
    earnedCredits: 16,
    remainingCredits: 2,
    complete: false,
    parts: [
      { name: null, requiredCredits: 10, remainingCredits: 0 },
      { name: 'Arts', earnedCredits: 6, remainingCredits: 0 },
      { name: 'Labs', earnedCredits: 0, remainingCredits: 2 },
    ],
  });
});

it('needs a required course that carries no credits', async () => {
  const student = await studentWhoPassed(['A', 'THESIS', 'X', 'Z']);
  await world.given.result(student, plan.courses.SPORT, term, 2.9);
  expect(await progressOf(student)).toMatchObject({
    remainingCredits: 0,
    missingCourses: 1,
    complete: false,
  });
});

it('agrees with the transcript and the list of the completed, whatever was passed', async () => {
  const codes = Object.keys(plan.courses);
  await fc.assert(
    fc.asyncProperty(fc.subarray(codes, { minLength: 3 }), async passed => {
      const student = await studentWhoPassed(passed);
      const has = code => passed.includes(code);
      const complete =
        ['A', 'SPORT', 'THESIS', 'Z'].every(has) && ['X', 'Y'].some(has);
      const earnedCredits = passed.reduce(
        (sum, code) => sum + plan.courses[code].credits,
        0,
      );

      expect(await progressOf(student)).toMatchObject({
        complete,
        earnedCredits,
      });
      expect(await transcriptOf(student)).toMatchObject({ earnedCredits });
      expect((await completed(null)).includes(student.record.id)).toBe(
        complete,
      );
    }),
    { seed: 8, numRuns: 20, examples: [[codes], [[]]] },
  );
});

it('lists the completed by name, through equivalences and on plans of electives alone', async () => {
  const other = await world.given.program();
  const first = await world.given.plan(other, { PROJECT: {} });
  const free = await givenPlanWithElectives(
    world,
    other,
    { ESSAY: {} },
    { Any: { needs: 3, of: ['ESSAY'] } },
    2,
  );
  const zoe = await studentWhoPassed(['ESSAY'], free, { fullName: 'Zoe' });
  const oscar = await studentWhoPassed([], first, { fullName: 'Óscar' });
  await registrar.recognise(oscar, 'ESSAY', term);
  const graduate = await studentWhoPassed(['PROJECT'], first);
  await change(world, 'studentRecords', graduate.record, {
    status: 'graduated',
  });
  expect(await completed(null, other.id)).toEqual([zoe.record.id]);

  await registrar.equate('ESSAY', 'PROJECT');
  expect(await completed(null, other.id)).toEqual([
    oscar.record.id,
    zoe.record.id,
  ]);
  expect(await completed('oscar')).toEqual([oscar.record.id]);
});

it('maps each course, and locks it for the reasons that enrolling gives', async () => {
  const offer = await givenOffer(world, {
    DONE: {},
    FAILED: {},
    NOW: { pre: ['DONE'] },
    NEXT: { pre: ['NOW'], minCredits: 9 },
    NEXT_LAB: { co: ['NEXT'] },
    LAB: { co: ['FAILED'] },
    WORKSHOP: { co: ['LAB'] },
  });
  const { student } = offer;
  await world.given.result(student, offer.plan.courses.DONE, term, 3);
  await world.given.result(student, offer.plan.courses.FAILED, term, 1);
  await enroll(student, offer.sections.NOW);

  expect(await statesOf(student)).toEqual({
    DONE: 'passed',
    FAILED: 'open',
    NOW: 'in_progress',
    NEXT: 'locked',
    NEXT_LAB: 'locked',
    LAB: 'open',
    WORKSHOP: 'open',
  });
  const { reasons } = (await progressOf(student)).courses.find(
    ({ code }) => code === 'NEXT',
  );
  expect(reasons).toHaveLength(2);
  expect(await offerFor(student, offer.term)).toContainEqual(
    expect.objectContaining({ courseCode: 'NEXT', reasons }),
  );
});

it("keeps the averages and progress of a person's two records apart", async () => {
  const graduate = await studentWhoPassed(['A', 'X']);
  await change(world, 'studentRecords', graduate.record, {
    status: 'graduated',
  });
  const masters = await world.given.plan(
    await world.given.program({ level: 'grad' }),
    { A: {}, M: { credits: 5 } },
  );
  const postgraduate = {
    ...graduate,
    record: await world.given.record(graduate, masters, term),
  };
  await registrar.recognise(postgraduate, 'M', term, { finalScore: 3.2 });

  expect(await transcriptOf(graduate)).toMatchObject({
    cumulativeAverage: 4,
    earnedCredits: 7,
  });
  expect(await transcriptOf(postgraduate)).toMatchObject({
    cumulativeAverage: 3.2,
    earnedCredits: 5,
  });
  expect(await statesOf(postgraduate)).toEqual({ A: 'open', M: 'passed' });
});
