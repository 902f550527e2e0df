import { sql } from 'kysely';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { enroll, givenOffer } from '../../../test/server/enrollment';
import { lastNotice } from '../../../test/server/feeds';
import { givenClass } from '../../../test/server/givenClass';
import { givenRegistrar, transcriptOf } from '../../../test/server/progress';

const world = sharedWorld();
let registrar, plan, term, sections, student;
beforeAll(async () => {
  registrar = await givenRegistrar(world);
});
beforeEach(async () => {
  ({ plan, term, sections, student } = await givenOffer(world, {
    A: { credits: 4 },
    B: { pre: ['A'] },
  }));
});

const row = (who, courseCode, fields = {}) => ({
  recordId: who.record.id,
  termId: term.id,
  courseCode,
  ...fields,
});
const recogniseAll = rows =>
  registrar.sql(`select app.recognise_results($1, 'Import', false)`, [
    JSON.stringify(rows),
  ]);

it("meets a prerequisite with the plan's credits, and without a score makes no average", async () => {
  await registrar.recognise(student, 'a', term, { credits: 9 });
  expect(await outcomeOf(enroll(student, sections.B))).toBe('ok');
  expect(await transcriptOf(student)).toMatchObject({
    earnedCredits: 4,
    cumulativeAverage: null,
    terms: [{ results: [{ credits: 4, passed: true, external: true }] }],
  });
  expect((await lastNotice(student)).title).toBe(
    'The registrar recognised your result in A',
  );
});

it('averages a course outside the plan, which earns credits through an equivalence', async () => {
  await registrar.recognise(student, 'OLD', term, {
    courseName: 'Lógica',
    credits: 2,
    finalScore: 3.5,
  });
  expect(await transcriptOf(student)).toMatchObject({
    earnedCredits: 0,
    cumulativeAverage: 3.5,
  });

  const { items } = await registrar.api.progress.listCatalogCourses({
    query: { search: 'logica' },
  });
  await registrar.equate(items[0].code, 'A');
  expect(await transcriptOf(student)).toMatchObject({ earnedCredits: 4 });
});

it('records one result under a double tap', async () => {
  const taps = [1, 2, 3].map(() =>
    outcomeOf(registrar.recognise(student, 'A', term)),
  );
  expect((await Promise.all(taps)).sort()).toEqual([
    'ok',
    'result_repeated',
    'result_repeated',
  ]);
});

it('logs a correction and an annulment, and flags what relied on the pass', async () => {
  const earlier = await world.given.term({ name: '2019-2' });
  const result = await registrar.recognise(student, 'A', term, {
    finalScore: 2.9,
  });
  expect(result.passed).toBe(false);
  await registrar.correct(result, { finalScore: 3.9, termId: earlier.id });
  await enroll(student, sections.B);
  await registrar.annul(result);

  const reason = 'Council minute 12';
  expect((await registrar.history(student.record)).slice(0, 3)).toMatchObject([
    { reason, changes: [{ old: 3.9, new: 'annulled' }, { new: ['B'] }] },
    { reason, changes: [{ old: 2.9, new: 3.9 }, { new: '2019-2' }] },
    { reason, changes: [{ old: null, new: 2.9 }] },
  ]);
  expect((await transcriptOf(student)).terms).toEqual([]);
  expect((await lastNotice(student)).title).toContain('was annulled');
  expect((await lastNotice(registrar)).title).toContain('no longer passes A');
});

it('never changes a graded result', async () => {
  const lesson = await givenClass(world, { names: ['Ana'] });
  await lesson.fill([[2, 2]]);
  await lesson.submit();
  const result = await world.owner
    .selectFrom('courseResults')
    .selectAll()
    .where('termId', '=', lesson.term.id)
    .executeTakeFirstOrThrow();
  expect(await outcomeOf(registrar.correct(result, { finalScore: 5 }))).toBe(
    'graded_result',
  );
  expect(await outcomeOf(registrar.annul(result))).toBe('graded_result');
});

it('records many at once, with one log entry and one notice per student', async () => {
  const other = await world.given.student(plan, term);
  expect(
    await recogniseAll([
      row(student, 'A', { finalScore: 2 }),
      row(other, 'A'),
      row(student, 'B', { finalScore: 4 }),
    ]),
  ).toHaveLength(3);

  expect(await transcriptOf(student)).toMatchObject({
    cumulativeAverage: 2.86,
  });
  expect(await transcriptOf(other)).toMatchObject({ earnedCredits: 4 });
  expect((await registrar.history(student.record))[0].changes).toHaveLength(2);
  expect((await lastNotice(student)).title).toContain('2 of your results');
});

it('names each faulty row of many, and records none', async () => {
  await enroll(student, sections.A);
  const faults = {
    result_repeated: row(student, 'A'),
    broken_reference: row(student, 'B', { termId: plan.id }),
    course_not_described: row(student, 'NONE'),
    result_credits_out_of_range: row(student, 'BIG', {
      courseName: 'Big',
      credits: 11,
    }),
    score_out_of_range: row(student, 'B', { finalScore: 5.1 }),
    score_too_precise: row(student, 'B', { finalScore: 3.55 }),
  };
  const rows = [row(student, 'B'), row(student, 'B'), ...Object.values(faults)];
  const { rows: checked } = await sql`
    select fault from internal.check_recognised_results(${JSON.stringify(rows)}, ${registrar.id})
    order by place`.execute(world.owner);

  expect(checked.map(({ fault }) => fault)).toEqual([
    null,
    'result_repeated',
    ...Object.keys(faults),
  ]);
  await expect(recogniseAll(rows)).rejects.toThrow('result_repeated');
  expect((await transcriptOf(student)).terms).toEqual([]);
});
