import fc from 'fast-check';
import { sql } from 'kysely';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { change } from '../../../test/server/enrollment';
import {
  givenRegistrar,
  statesOf,
  transcriptOf,
} from '../../../test/server/progress';

const world = sharedWorld();
const CODES = ['A', 'B', 'C', 'D', 'E'];
let registrar, student;
beforeAll(async () => {
  registrar = await givenRegistrar(world);
});
beforeEach(async () => {
  await world.owner.deleteFrom('equivalences').execute();
  const term = await world.given.term();
  const plan = await world.given.plan(
    await world.given.program(),
    Object.fromEntries(CODES.map(code => [code, {}])),
  );
  student = await world.given.student(plan, term);
  await world.given.result(student, plan.courses.A, term, 4);
  await world.given.result(student, plan.courses.E, term, 2);
});

const passed = async () => {
  const states = await statesOf(student);
  return CODES.filter(code => states[code] === 'passed');
};

it('counts in one direction, and never a failed course', async () => {
  await registrar.equate('B', 'A');
  await registrar.equate('E', 'D');
  await registrar.equate('A', 'C');
  expect(await passed()).toEqual(['A', 'C']);
  expect(await transcriptOf(student)).toMatchObject({
    earnedCredits: 6,
    cumulativeAverage: 3,
  });
});

it('keeps a stored standing true through each thing that it rests on', async () => {
  const read = async () => {
    const { rows } = await sql`
      select earned_credits, average, complete from internal.standings() where record_id = ${student.record.id}
    `.execute(world.owner);
    return rows.flatMap(Object.values);
  };
  const expectStanding = async (...standing) => {
    expect(await read()).toEqual(standing);
    await sql`select internal.refresh_standings()`.execute(world.owner);
    expect(await read()).toEqual(standing);
  };
  await expectStanding(3, 3, false);
  const equivalence = await registrar.equate('A', 'C');
  await expectStanding(6, 3, false);
  await registrar.unequate(equivalence);
  await expectStanding(3, 3, false);

  const result = await registrar.recognise(
    student,
    'B',
    await world.given.term(),
    { finalScore: 4.5 },
  );
  await expectStanding(6, 3.5, false);
  await registrar.correct(result, { finalScore: 1.5 });
  await expectStanding(3, 2.5, false);
  await registrar.annul(result);
  await expectStanding(3, 3, false);

  const program = { id: student.record.programId };
  await registrar.move(
    student,
    await world.given.plan(program, { A: {} }, { version: 2 }),
  );
  await expectStanding(3, 3, true);
  await registrar.setStatus(student, 'withdrawn');
  await expectStanding();
});

it('passes just what chains reach, through any cycles and removals', async () => {
  const anyPairs = fc.uniqueArray(
    fc.shuffledSubarray(CODES, { minLength: 2, maxLength: 2 }),
    {
      selector: String,
      minLength: 1,
    },
  );
  await fc.assert(
    fc.asyncProperty(anyPairs, async ([removed, ...kept]) => {
      await world.owner.deleteFrom('equivalences').execute();
      const first = await registrar.equate(...removed);
      await Promise.all(kept.map(pair => registrar.equate(...pair)));
      await registrar.unequate(first);

      const reached = new Set(['A']);
      for (const code of reached) {
        kept.forEach(([from, to]) => from === code && reached.add(to));
      }
      expect(await passed()).toEqual([...reached].sort());
    }),
    { seed: 7, numRuns: 15 },
  );
});

it('joins the links of a chain that are added at the same moment', async () => {
  await Promise.all(
    ['AB', 'BC', 'CD', 'DE', 'EA'].map(pair => registrar.equate(...pair)),
  );
  expect(await passed()).toEqual(CODES);
});

it('refuses a repeat, a course with itself and an unknown course', async () => {
  await registrar.equate('A', 'B');
  expect(await outcomeOf(registrar.equate('a', 'b'))).toBe(
    'equivalence_repeated',
  );
  expect(await outcomeOf(registrar.equate('A', 'A'))).toBe('self_equivalence');
  expect(await outcomeOf(registrar.equate('A', 'NONE'))).toBe(
    'broken_reference',
  );
});

it('logs who added and removed one, and why', async () => {
  const equivalence = await registrar.equate('A', 'B');
  await registrar.unequate(equivalence);
  expect(await registrar.history(equivalence)).toMatchObject([
    { changes: [{ new: 'removed' }], reason: 'Council minute 12' },
    { subjectName: 'A (A) → B (B)', actorName: registrar.fullName },
  ]);
});

it("keeps the last equivalence on which a graduate's credits rely", async () => {
  const direct = await registrar.equate('A', 'C');
  await registrar.equate('A', 'B');
  const chained = await registrar.equate('B', 'C');
  await change(world, 'studentRecords', student.record, {
    status: 'graduated',
  });

  expect(await outcomeOf(registrar.unequate(direct))).toBe('ok');
  expect(await outcomeOf(registrar.unequate(chained))).toBe(
    'equivalence_in_degree',
  );
  expect(await passed()).toEqual(['A', 'B', 'C']);
});
