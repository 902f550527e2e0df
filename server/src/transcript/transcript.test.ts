import fc from 'fast-check';
import { outcomeOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let program, plan, first, second, A, B, SEMINAR;
beforeAll(async () => {
  program = await world.given.program({ name: 'Biology' });
  plan = await world.given.plan(program, {
    A: { credits: 4 },
    B: { credits: 3 },
  });
  ({ A, B } = plan.courses);
  SEMINAR = { code: 'SEM', name: 'Seminar', credits: 0 };
  second = await world.given.term({ start: '2020-08-01', end: '2020-12-01' });
  first = await world.given.term({ start: '2020-02-01', end: '2020-06-01' });
});

async function studentWith(...results) {
  const student = await world.given.student(plan, first);
  for (const result of results) {
    await world.given.result(student, ...result);
  }
  return student;
}

const transcriptOf = (student, query = {}) =>
  student.api.transcript.getMyTranscript({ query });

it('counts every attempt in the averages, and credits once', async () => {
  const student = await studentWith(
    [A, second, 3.5],
    [B, first, 4],
    [A, first, 2],
  );
  expect(await transcriptOf(student)).toMatchObject({
    record: { fullName: student.fullName, programName: 'Biology' },
    cumulativeAverage: 3.09,
    earnedCredits: 7,
    terms: [
      {
        id: first.id,
        average: 2.86,
        results: [
          { courseCode: 'A', finalScore: 2, passed: false },
          { courseCode: 'B', finalScore: 4, passed: true },
        ],
      },
      { average: 3.5, results: [{ finalScore: 3.5, passed: true }] },
    ],
  });
});

it('earns the credits of a course that was passed twice once', async () => {
  const student = await studentWith([A, first, 3], [A, second, 5]);
  expect(await transcriptOf(student)).toMatchObject({
    cumulativeAverage: 4,
    earnedCredits: 4,
  });
});

it('has no average without scored credits', async () => {
  const student = await studentWith([A, first, null], [SEMINAR, second, 5]);
  expect(await transcriptOf(student)).toMatchObject({
    cumulativeAverage: null,
    earnedCredits: 4,
    terms: [
      { average: null, results: [{ finalScore: null, external: true }] },
      { average: null },
    ],
  });
});

it('agrees with whole-number arithmetic, whatever the results', async () => {
  const exactAverage = results => {
    const scored = results.filter(({ tenths }) => tenths !== null);
    const total = part =>
      scored.reduce((sum, result) => sum + BigInt(part(result)), 0n);
    const credits = total(result => result.credits);
    const points = total(result => result.tenths * result.credits);
    return credits
      ? Number((points * 20n + credits) / (credits * 2n)) / 100
      : null;
  };
  const anyResult = fc.record({
    tenths: fc.option(fc.integer({ min: 0, max: 50 })),
    credits: fc.integer({ min: 0, max: 12 }),
    late: fc.boolean(),
  });
  const exactlyHalf = [
    { tenths: 30, credits: 3, late: false },
    { tenths: 31, credits: 1, late: false },
  ];

  await fc.assert(
    fc.asyncProperty(fc.array(anyResult), async results => {
      const student = await studentWith(
        ...results.map(({ tenths, credits, late }, index) => [
          { code: `C${index}`, name: 'Course', credits },
          late ? second : first,
          tenths === null ? null : tenths / 10,
        ]),
      );
      const { cumulativeAverage, terms } = await transcriptOf(student);
      expect(cumulativeAverage).toBe(exactAverage(results));
      for (const { id, average } of terms) {
        const own = results.filter(({ late }) => late === (id === second.id));
        expect(average).toBe(exactAverage(own));
      }
    }),
    { seed: 24, numRuns: 30, examples: [[exactlyHalf]] },
  );
});

it("keeps a person's records apart, and shows the newest unless told", async () => {
  const student = await studentWith([A, first, 4]);
  const otherPlan = await world.given.plan(await world.given.program());
  const newer = await world.given.record(student, otherPlan, second);

  expect(await transcriptOf(student)).toMatchObject({
    record: { id: newer.id },
    terms: [],
  });
  expect(
    await transcriptOf(student, { recordId: student.record.id }),
  ).toMatchObject({ cumulativeAverage: 4 });
});

it('returns names as they were written, quotes and all', async () => {
  const name = 'El "Quijote" \\ 100%s ñ';
  const term = await world.given.term({ name });
  const course = { code: name, name, credits: 1 };
  const student = await studentWith([course, term, 0]);
  expect((await transcriptOf(student)).terms).toMatchObject([
    { name, results: [{ courseCode: name, courseName: name, finalScore: 0 }] },
  ]);
});

it('is empty for a person with no record', async () => {
  expect(await transcriptOf(await world.given.person(['graduate']))).toEqual({
    record: null,
    asOf: expect.any(String),
    cumulativeAverage: null,
    earnedCredits: 0,
    terms: [],
  });
});

describe("another person's transcript", () => {
  let student;
  beforeAll(async () => {
    student = await studentWith([A, first, 4]);
  });
  const inSql = async (person, name) =>
    (await person.sql(`select app.${name}($1)`, [student.record.id]))[0][name];

  it("can be read by the registrar and by the program's director", async () => {
    const params = { id: student.record.id };
    const registrar = await world.given.person(['registrar']);
    for (const { api } of [registrar, program.director]) {
      expect(await api.transcript.getTranscript({ params })).toEqual(
        await transcriptOf(student),
      );
    }
  });

  it('cannot be read by anyone else', async () => {
    const { director } = await world.given.program();
    const classmate = await studentWith();
    const teacher = await world.given.person(['teacher']);
    for (const person of [director, classmate, teacher, world.anonymous]) {
      expect(await inSql(person, 'record_transcript')).toBeNull();
      await expect(inSql(person, 'my_transcript')).rejects.toThrow(
        person === classmate ? 'not_found' : 'forbidden',
      );
    }
    expect(
      await outcomeOf(
        director.api.transcript.getTranscript({
          params: { id: student.record.id },
        }),
      ),
    ).toBe('not_found');
  });
});
