import { role } from '@aulario/contract';
import { sharedWorld } from '../../../test/server';
import {
  change,
  drop,
  enroll,
  givenOffer,
  join,
  studentsOf,
} from '../../../test/server/enrollment';
import { savePlan } from '../../../test/server/planner';

const world = sharedWorld();

const demandFor = async ({ program, term }, search?) =>
  (
    await program.director.api.demand.listDemand({
      params: { id: program.id },
      query: { termId: term.id, search },
    })
  ).items;

it('counts each student once, and puts the most pressed course first', async () => {
  const offer = await givenOffer(
    world,
    { A: {}, B: { name: 'Cálculo' } },
    { B: { capacity: 1 } },
  );
  const { plan, term, sections } = offer;
  const second = await world.given.section(plan.courses.B, term, {
    capacity: 0,
  });
  const [seated, waiting, planning, gone, unplanned] = await studentsOf(
    world,
    offer,
    5,
  );
  for (const student of [seated, waiting, planning, gone]) {
    await savePlan(student, term, ['B']);
  }
  await savePlan(unplanned, await world.given.term(), ['A']);
  await change(world, 'studentRecords', gone.record, { status: 'withdrawn' });
  await enroll(seated, sections.B);
  await drop(seated, await enroll(seated, sections.A));
  await join(waiting, sections.B);
  await join(waiting, second);
  await join(unplanned, second);

  expect(await demandFor(offer)).toMatchObject([
    {
      code: 'B',
      planned: 3,
      enrolled: 1,
      waiting: 2,
      seats: 1,
      shortfall: 3,
      groups: [
        { id: sections.B.id, waiting: 1 },
        { id: second.id, waiting: 2 },
      ],
    },
    { code: 'A', planned: 0, enrolled: 0, waiting: 0, shortfall: -30 },
  ]);
  expect(await demandFor(offer, 'calculo')).toMatchObject([{ code: 'B' }]);
});

it("counts every program's open seats, and lists only the director's own groups", async () => {
  const { given } = world;
  const offer = await givenOffer(world, { A: {} });
  const { plan, term, sections, student } = offer;
  const shared = (await given.plan(await given.program())).courses.A;
  await given.section(shared, term, { capacity: 7 });
  await given.section(shared, term, { status: 'draft' });
  const draft = await given.section(plan.courses.A, term, { status: 'draft' });
  await enroll(student, sections.A);
  await change(world, 'sections', sections.A, { status: 'closed' });

  expect(await demandFor(offer)).toMatchObject([
    { seats: 8, groups: [{ id: sections.A.id }, { id: draft.id }] },
  ]);
});

it('lists a course without sections only while someone plans it', async () => {
  const { program, student } = await givenOffer(world, { A: {}, B: {} });
  const term = await world.given.term();
  await savePlan(student, term, ['B']);
  expect(await demandFor({ program, term })).toMatchObject([
    { code: 'B', seats: 0, shortfall: 1, groups: [] },
  ]);
});

it("in the database, the program's director and the registrar can read it, and others cannot", async () => {
  const { program, term } = await givenOffer(world, { A: {} });
  const read = person =>
    person.sql(
      `select code from app.course_demand('${program.id}', '${term.id}', null)`,
    );
  const outsider = await world.given.person(
    role.options.filter(each => each !== 'registrar'),
  );

  for (const person of [
    program.director,
    await world.given.person(['registrar']),
  ]) {
    expect(await read(person)).toEqual([{ code: 'A' }]);
  }
  await expect(read(outsider)).rejects.toThrow('forbidden');
});
