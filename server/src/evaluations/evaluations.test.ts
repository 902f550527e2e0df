import { outcomeOf, sharedWorld } from '../../../test/server';
import { givenEvaluation, setRoles } from '../../../test/server/teaching';

const world = sharedWorld();
let registrar;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
});

const QUESTIONS = [
  { es: 'Es puntual', en: 'Is punctual' },
  { es: 'Escucha', en: 'Listens' },
];
const ask = ({ id }, items = QUESTIONS) =>
  registrar.api.evaluations.setQuestions({ params: { id }, body: { items } });

it("has default questions in both languages, which the registrar edits until they're answered", async () => {
  const { term, students, answer } = await givenEvaluation(world, 1);
  const read = language =>
    students[0].api.evaluations.getQuestions({
      params: { id: term.id },
      headers: { 'accept-language': language },
    });
  expect((await read('es')).items[0].text).toBe(
    'Explica los temas con claridad',
  );
  expect((await read('en')).items[0].text).toBe('Explains the subject clearly');

  await ask(term);
  expect(await outcomeOf(answer(0, [5, 5], { version: 0 }))).toBe(
    'questions_changed',
  );
  expect(await outcomeOf(answer(0, [5, 5, 5]))).toBe('answers_incomplete');
  expect(await outcomeOf(answer(0, [5, 6]))).toBe('too_high');
  expect(await read('en')).toMatchObject({ items: QUESTIONS, frozen: false });
  await answer(0, [5, 5], { version: 1 });
  expect(await outcomeOf(ask(term))).toBe('questionnaire_frozen');
});

it('never keeps both an edit and an answer to the questions before it', async () => {
  for (let round = 0; round < 5; round++) {
    const { term, answer } = await givenEvaluation(world, 1);
    const outcomes = await Promise.all([ask(term), answer(0)].map(outcomeOf));
    expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
  }
});

it('takes one evaluation from each enrolled student while the window is open', async () => {
  const { term, plan, students, answer } = await givenEvaluation(world, 2);
  const listed = async () =>
    (await students[0].api.evaluations.listSectionsToEvaluate({})).items;
  expect(await listed()).toMatchObject([
    { courseName: 'Algebra', answered: false },
  ]);
  const outcomes = await Promise.all(
    [0, 0, 0].map(same => outcomeOf(answer(same))),
  );
  expect(outcomes.sort()).toEqual([
    'already_evaluated',
    'already_evaluated',
    'ok',
  ]);
  expect(await listed()).toMatchObject([{ answered: true }]);

  students.push(await world.given.student(plan, term));
  expect(await outcomeOf(answer(2))).toBe('not_yours_to_evaluate');
  await registrar.api.registry.updateTerm({
    params: { id: term.id },
    body: { evalOpen: false },
  });
  expect(await outcomeOf(answer(1))).toBe('evaluation_closed');
  expect(await outcomeOf(answer(0))).toBe('already_evaluated');
  expect(await listed()).toEqual([]);
});

it('takes none from a teacher who is enrolled in their own section', async () => {
  const { plan, term, section, teacher, students, answer } =
    await givenEvaluation(world, 0);
  await setRoles(world, teacher, ['teacher', 'student']);
  students.push({
    ...teacher,
    record: await world.given.record(teacher, plan, term),
  });
  await world.given.enrollment(students[0], section);
  expect(await outcomeOf(answer(0))).toBe('not_yours_to_evaluate');
  expect(
    (await teacher.api.evaluations.listSectionsToEvaluate({})).items,
  ).toEqual([]);
});

it('shows nothing below 3 responses, and then changes only by 3 or more', async () => {
  const { answer, look, program, term } = await givenEvaluation(world, 7);
  const empty = await look();
  expect(empty).toMatchObject({
    averages: null,
    overall: null,
    responses: null,
  });
  await answer(0, [5, 4, 3, 2, 1]);
  await answer(1, [5, 4, 3, 2, 2]);
  expect(await look()).toEqual(empty);

  await answer(2, [5, 5, 3, 1, 2]);
  await answer(3, [5, 4, 3, 2, 2]);
  const first = await look();
  expect(first).toMatchObject({
    averages: [5, 4.25, 3, 1.75, 1.75],
    overall: 3.15,
    responses: 4,
  });

  const listed = async () =>
    (
      await program.director.api.evaluations.listSectionEvaluations({
        query: { termId: term.id, search: 'ÁLGEBRA' },
      })
    ).items;
  for (const position of [4, 5]) {
    await answer(position, [1, 1, 1, 1, 1]);
    expect([
      await look(),
      await look(program.director),
      ...(await listed()),
    ]).toEqual([first, first, first]);
  }
  await answer(6, [1, 1, 1, 1, 1]);
  const [second] = await listed();
  expect(second).toMatchObject({
    averages: [3.29, 2.86, 2.14, 1.43, 1.43],
    responses: 7,
  });
  expect(await look()).toEqual(second);
});

it('keeps its figures 3 responses apart when looks and answers race', async () => {
  const { students, answer, look, program } = await givenEvaluation(world, 14);
  const seen = new Set([0]);
  for (const position of students.keys()) {
    const [, ...looks] = await Promise.all([
      answer(position),
      look(),
      look(program.director),
      look(),
    ]);
    looks.forEach(({ responses }) => seen.add(responses ?? 0));
  }
  const counts = [...seen].sort((a, b) => a - b);
  const steps = counts.slice(1).map((count, index) => count - counts[index]);
  expect(steps.length).toBeGreaterThan(2);
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(3);
});
