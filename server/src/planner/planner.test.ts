import { DEFAULT_PREFERENCES, role } from '@aulario/contract';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { change, givenOffer } from '../../../test/server/enrollment';
import { planOf, savePlan } from '../../../test/server/planner';

const world = sharedWorld();

it('keeps a plan for each term, while enrollment is closed too', async () => {
  const { student, term, sections } = await givenOffer(world, { A: {}, B: {} });
  await change(world, 'terms', term, { enrollOpen: false });
  expect(await planOf(student, term)).toBeNull();

  const choice = {
    sectionIds: [sections.B.id],
    preferences: {
      ...DEFAULT_PREFERENCES,
      blocked: [{ weekdays: [2, 4], startMin: 840, endMin: 1080 }],
    },
  };
  await savePlan(student, term, ['b', 'A', 'B'], choice);
  expect(await planOf(student, term)).toEqual({
    courseCodes: ['A', 'B'],
    ...choice,
  });
  expect(await planOf(student, await world.given.term())).toBeNull();

  expect((await savePlan(student, term, [])).plan).toEqual({
    courseCodes: [],
    sectionIds: [],
    preferences: DEFAULT_PREFERENCES,
  });
});

it('refuses what is no timetable, and keeps the plan as it was', async () => {
  const { given } = world;
  const { student, plan, term, sections } = await givenOffer(world, {
    A: {},
    B: {},
  });
  const { A } = plan.courses;
  await savePlan(student, term, ['B']);

  for (const chosen of [
    [sections.B],
    [sections.A, await given.section(A, term)],
    [await given.section(A, term, { status: 'draft' })],
    [await given.section(A, await given.term())],
  ]) {
    const sectionIds = chosen.map(({ id }) => id);
    expect(
      await outcomeOf(savePlan(student, term, ['A'], { sectionIds })),
    ).toBe('not_a_timetable');
  }
  expect(await outcomeOf(savePlan(student, term, ['Z']))).toBe('not_in_plan');
  expect(await outcomeOf(savePlan(student, plan, ['A']))).toBe('not_found');
  expect((await planOf(student, term)).courseCodes).toEqual(['B']);
});

it('keeps one whole plan of those saved at once', async () => {
  const { student, term } = await givenOffer(world, { A: {}, B: {}, C: {} });
  const plans = ['AB', 'BC', 'AC'].map(codes => [...codes]);
  await Promise.all(plans.map(codes => savePlan(student, term, codes)));
  expect(plans).toContainEqual((await planOf(student, term)).courseCodes);
});

describe('in the database', () => {
  let offer, read, write;
  beforeAll(async () => {
    offer = await givenOffer(world, { A: {} });
    const whose = `'${offer.term.id}', '${offer.student.record.id}'`;
    read = `select app.timetable_plan(${whose}) as saved`;
    write = `select app.save_timetable_plan(${whose}, '{A}', '{}', '{}')`;
  });

  it('a student can save and read their own plan', async () => {
    await offer.student.sql(write);
    const [{ saved }] = await offer.student.sql(read);
    expect(saved.plan.courseCodes).toEqual(['A']);
  });

  it.each(role.options)("a %s cannot reach another's plan", async name => {
    const person = await world.given.person([name]);
    for (const call of [read, write]) {
      await expect(person.sql(call)).rejects.toThrow(
        name === 'student' ? 'not_found' : 'forbidden',
      );
    }
    for (const table of ['timetable_plans', 'planned_courses']) {
      for (const verb of ['select', 'delete']) {
        await expect(person.sql(`${verb} from ${table}`)).rejects.toThrow(
          'permission denied',
        );
      }
    }
  });
});
