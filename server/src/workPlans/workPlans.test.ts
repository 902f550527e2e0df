import { addDays, hourKinds, totalHours } from '@aulario/contract';
import fc from 'fast-check';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import { lastNotice, noticeTitles } from '../../../test/server/feeds';
import { filePlan, HOURS, setRoles } from '../../../test/server/teaching';

const world = sharedWorld();
let registrar, term, program, teacher;
beforeAll(async () => {
  registrar = await world.given.person(['registrar']);
  term = await world.given.term();
});
beforeEach(async () => {
  program = await world.given.program();
  teacher = await hire('Ana');
});

const setHome = ({ id }, programId) =>
  registrar.api.workPlans.setHomeProgram({
    params: { id },
    body: { programId },
  });
async function hire(fullName) {
  const person = await world.given.person(['teacher'], { fullName });
  await setHome(person, program.id);
  return person;
}
const draft = (hours = {}, person = teacher) =>
  person.api.workPlans.createWorkPlan({
    body: { termId: term.id, ...HOURS, ...hours },
  });
const act = (person, verb, { id }, body = {}) =>
  person.api.workPlans[`${verb}WorkPlan`]({ params: { id }, body });
const due = async () =>
  (await teacher.api.workPlans.listDueWorkPlans({})).items;

it('refuses 50 hours with the limit, in the database too', async () => {
  expect(await refusalOf(draft({ teachingH: 30 }))).toMatchObject({
    status: 409,
    detail: 'A work plan must total 1–48 hours a week',
  });
  expect(await outcomeOf(draft({ adminH: -1 }))).toBe('too_low');
  await draft();
  await expect(
    teacher.sql('update work_plans set teaching_h = 29'),
  ).rejects.toThrow('work_plan_out_of_bounds');
  await expect(
    teacher.sql('update work_plans set admin_h = -1'),
  ).rejects.toThrow('check constraint');
});

it('takes exactly the hours that total from 1 to 48', async () => {
  const plan = await draft();
  const only = teachingH => [
    { teachingH, researchH: 0, extensionH: 0, adminH: 0 },
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.record(Object.fromEntries(hourKinds.map(kind => [kind, fc.nat(24)]))),
      async hours => {
        const total = totalHours(hours);
        expect(await outcomeOf(act(teacher, 'update', plan, hours))).toBe(
          total >= 1 && total <= 48 ? 'ok' : 'work_plan_out_of_bounds',
        );
      },
    ),
    { seed: 48, numRuns: 25, examples: [0, 1, 48, 49].map(only) },
  );
});

it('keeps one plan per teacher and term, and deletes only a draft', async () => {
  const plan = await draft();
  expect(await outcomeOf(draft())).toBe('work_plan_exists');
  expect(await due()).toMatchObject([{ status: 'draft' }]);
  await act(teacher, 'delete', plan);
  expect(await due()).toMatchObject([{ status: 'not_filed' }]);
  expect(
    await outcomeOf(act(teacher, 'delete', await filePlan(teacher, term))),
  ).toBe('work_plan_not_draft');
  expect(await due()).toEqual([]);
});

it('is returned with a comment, revised, sent again and approved', async () => {
  const { director } = program;
  const plan = await filePlan(teacher, term);
  expect(await noticeTitles(director)).toEqual(['Work plan: waiting for you']);
  expect(await outcomeOf(act(teacher, 'update', plan, { adminH: 2 }))).toBe(
    'work_plan_locked',
  );
  expect(await outcomeOf(act(registrar, 'approve', plan))).toBe('forbidden');
  expect(await outcomeOf(act(director, 'return', plan))).toBe('required');

  await act(director, 'return', plan, { comment: 'Less admin' });
  expect(await due()).toMatchObject([
    { status: 'returned', comment: 'Less admin' },
  ]);
  await act(teacher, 'update', plan, { adminH: 2 });
  await act(teacher, 'submit', plan);
  expect(await act(director, 'approve', plan)).toMatchObject({
    status: 'approved',
    adminH: 2,
    comment: '',
  });
  expect(await noticeTitles(teacher)).toEqual([
    'Work plan: approved',
    'Work plan: returned',
  ]);
  expect((await lastNotice(teacher)).body).toBe(plan.termName);
  const { items } = await director.api.history.listHistory({
    query: { subjectId: plan.id },
  });
  expect(items.flatMap(entry => entry.changes)).toContainEqual({
    field: 'adminH',
    old: 4,
    new: 2,
  });
});

it("goes to the registrar without a home program, or when it is the director's own", async () => {
  const { director } = program;
  await setHome(teacher, null);
  await setRoles(world, director, ['director', 'teacher']);
  await setHome(director, program.id);
  for (const author of [teacher, director]) {
    const plan = await filePlan(author, term);
    expect(await outcomeOf(act(author, 'approve', plan))).toBe('self_approval');
    expect((await act(registrar, 'approve', plan)).status).toBe('approved');
  }
});

it('lists who has not filed for their director, and those without a program for the registrar', async () => {
  await filePlan(teacher, term);
  await draft({}, await hire('Beto Núñez'));
  await hire('Carla Núñez');
  await setRoles(world, await hire('Former Núñez'), ['applicant']);
  await world.given.person(['teacher'], { fullName: 'Dora Núñez' });
  const missing = async ({ api }, search?) =>
    (
      await api.workPlans.listFilings({
        query: { termId: term.id, status: 'not_filed', search },
      })
    ).items.map(({ fullName }) => fullName);

  expect(await missing(program.director)).toEqual([
    'Beto Núñez',
    'Carla Núñez',
  ]);
  expect(await missing(registrar, 'nunez')).toEqual(['Dora Núñez']);
  const { items } = await program.director.api.workPlans.countFilings({
    query: { termId: term.id },
  });
  expect(items).toEqual([
    { status: 'not_filed', count: 2 },
    { status: 'submitted', count: 1 },
  ]);
});

it('counts the teachers without a home program for directors and the registrar', async () => {
  const count = async ({ api }) =>
    (await api.workPlans.countFilings({ query: { termId: term.id } }))
      .withoutProgram;
  const before = await count(registrar);
  await setHome(teacher, null);

  expect(await count(program.director)).toBe(before + 1);
  await expect(
    teacher.sql('select app.count_teachers_without_program()'),
  ).rejects.toThrow('forbidden');
});

it('averages the published timetable over the term', async () => {
  const start = '2040-02-01';
  const later = await world.given.term({ start, end: addDays(start, 111) });
  const { A } = (await world.given.plan(program)).courses;
  const teach = (weekday, slot = {}, status = 'published') =>
    world.given.section(A, later, {
      teacherId: teacher.id,
      status,
      slots: [{ weekday, startMin: 480, endMin: 660, ...slot }],
    });
  await teach(1);
  await teach(2, { endDate: addDays(start, 55) });
  await teach(3, {}, 'draft');
  expect(
    await teacher.api.workPlans.getMyWorkPlan({ query: { termId: later.id } }),
  ).toMatchObject({
    plan: null,
    workload: { sectionCount: 2, timetabledHours: 4.5 },
  });
});

it('shows the approved projects of the term that the teacher is in', async () => {
  const leader = await hire('Leader');
  const shared = {
    type: 'research',
    leaderId: leader.id,
    memberIds: [teacher.id],
    budget: 0,
    start: term.start,
    end: term.end,
    status: 'active',
    everSubmitted: true,
  };
  await world.owner
    .insertInto('projects')
    .values([
      { ...shared, title: 'Lasers' },
      { ...shared, title: 'Not approved', status: 'submitted' },
      { ...shared, title: 'Not hers', memberIds: [] },
      { ...shared, title: 'Long ago', start: '2001-01-01', end: '2001-12-01' },
    ])
    .execute();
  expect((await draft()).workload.projects).toEqual([
    { type: 'research', title: 'Lasers' },
  ]);
});

describe('in SQL', () => {
  const reads = async (person, { id }) =>
    (await person.sql('select from work_plans where id = $1', [id])).length > 0;

  it('the director and the registrar can read a plan once it is sent, and cannot change it', async () => {
    const plan = await draft();
    const reviewers = [program.director, registrar];
    for (const person of reviewers) {
      expect(await reads(person, plan)).toBe(false);
    }
    await act(teacher, 'submit', plan);
    for (const person of reviewers) {
      expect(await reads(person, plan)).toBe(true);
      expect(
        await person.sql('update work_plans set admin_h = 1 returning id'),
      ).toEqual([]);
    }
  });

  it('an outsider cannot read, count or write for a teacher', async () => {
    const outsider = await world.given.person([
      'student',
      'teacher',
      'director',
    ]);
    await expect(
      outsider.sql(
        `insert into work_plans (teacher_id, term_id, teaching_h, research_h, extension_h, admin_h)
        values ($1, $2, 1, 1, 1, 1)`,
        [teacher.id, term.id],
      ),
    ).rejects.toThrow('row-level security');
    const plan = await filePlan(teacher, term);
    for (const person of [outsider, world.anonymous]) {
      expect(await reads(person, plan)).toBe(false);
      expect(await person.sql('select from home_programs')).toEqual([]);
      expect(
        await person.sql('select app.count_filings($1)', [term.id]),
      ).toEqual([]);
      expect(
        await person.sql(
          'select app.search_filings($1, null, null, null, null, 9)',
          [term.id],
        ),
      ).toEqual([]);
      await expect(
        person.sql('select app.workload($1, $2)', [teacher.id, term.id]),
      ).rejects.toThrow('forbidden');
    }
  });

  it('a teacher cannot approve their plan or choose who does', async () => {
    await draft();
    await expect(
      teacher.sql(`update work_plans set status = 'approved'`),
    ).rejects.toThrow('permission denied');
    await expect(teacher.sql('delete from home_programs')).rejects.toThrow(
      'permission denied',
    );
    await expect(
      teacher.sql('select app.set_home_program($1, null)', [teacher.id]),
    ).rejects.toThrow('forbidden');
  });
});
