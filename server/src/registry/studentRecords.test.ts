import { outcomeOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
let registrar, program, plan, term;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  program = await world.given.program({ name: 'Biology' });
  plan = await world.given.plan(program);
  term = await world.given.term({ start: '2031-02-01', end: '2031-06-01' });
});

const matriculate = (person, fields = {}) =>
  registrar.api.registry.createStudentRecord({
    body: { userId: person.id, planId: plan.id, termId: term.id, ...fields },
  });

it('makes the record with the next free code, and grants the role', async () => {
  await matriculate(await world.given.person([]), { studentCode: '2031-0001' });
  const person = await world.given.person(['applicant']);
  const record = await matriculate(person);

  expect(record).toMatchObject({
    studentCode: '2031-0002',
    status: 'active',
    programName: 'Biology',
    planVersion: 1,
  });
  expect((await person.api.accounts.getMe()).roles).toContain('student');
  expect((await person.api.registry.listMyRecords()).items).toEqual([record]);
});

it('allows one live record per program, and a return after withdrawing', async () => {
  const person = await world.given.person([]);
  const { id } = await matriculate(person);
  expect(await outcomeOf(matriculate(person))).toBe('already_in_program');
  await registrar.api.progress.changeStatus({
    params: { id },
    body: { status: 'withdrawn', reason: 'Moved abroad' },
  });
  expect(await outcomeOf(matriculate(person))).toBe('ok');
});

it('refuses a draft plan', async () => {
  const draft = await world.given.plan(
    program,
    { A: {} },
    { version: 2, status: 'draft' },
  );
  expect(
    await outcomeOf(
      matriculate(await world.given.person([]), { planId: draft.id }),
    ),
  ).toBe('plan_not_published');
});

it("searches by name or code, within a director's own programs", async () => {
  const record = await matriculate(
    await world.given.person([], { fullName: 'Óscar Núñez' }),
    { studentCode: 'b-7710' },
  );
  const { director: outsider } = await world.given.program();
  const found = async (by, search) =>
    (await by.api.registry.listStudentRecords({ query: { search } })).items;

  expect(await found(registrar, 'nunez oscar')).toEqual([record]);
  expect(await found(program.director, 'b-77')).toEqual([record]);
  expect(await found(outsider, 'nunez')).toEqual([]);
});

it('in SQL, a student can read only their own record, and cannot change it or make one', async () => {
  const { id, record, sql } = await world.given.student(plan, term);
  expect(await sql('select id from student_records')).toEqual([
    { id: record.id },
  ]);
  expect(
    await sql(`update student_records set student_code = 'X' returning id`),
  ).toEqual([]);
  await expect(
    sql('select app.matriculate($1, $2, $3, null)', [id, plan.id, term.id]),
  ).rejects.toThrow('forbidden');
});
