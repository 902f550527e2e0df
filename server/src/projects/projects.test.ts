import { outcomeOf, sharedWorld } from '../../../test/server';
import { historyOf, inboxOf, lastNotice } from '../../../test/server/feeds';
import {
  approvedProject,
  draftProject,
  on,
} from '../../../test/server/offices';

const world = sharedWorld();
const REPORT = { title: 'Report', due: '2090-06-01' };
let officer, leader, mine, office;
beforeAll(async () => {
  officer = await world.given.person(['research_officer', 'teacher']);
  office = officer.api.projects;
});
beforeEach(async () => {
  leader = await world.given.person(['teacher']);
  mine = leader.api.projects;
});

it('sums budgets exactly, by type and state, without drafts', async () => {
  for (const budget of [0.1, 0.2, 999_999_999_999.99]) {
    expect(
      await approvedProject(leader, officer, { type: 'extension', budget }),
    ).toMatchObject({ budget });
  }
  await draftProject(leader, { type: 'extension' });
  expect(
    (await office.sumBudgets()).items.filter(
      ({ type }) => type === 'extension',
    ),
  ).toEqual([
    {
      type: 'extension',
      status: 'approved',
      count: 3,
      total: '1000000000000.29',
    },
  ]);
});

it('goes from draft to closed, by way of a return', async () => {
  const project = await draftProject(leader);
  await mine.submitProject(on(project));
  expect(await outcomeOf(mine.updateProject(on(project, { budget: 1 })))).toBe(
    'project_locked',
  );
  expect(await outcomeOf(mine.addDeadline(on(project, REPORT)))).toBe(
    'project_locked',
  );
  expect(await outcomeOf(mine.deleteProject(on(project)))).toBe(
    'project_on_record',
  );
  expect(
    await outcomeOf(mine.updateProject(on(project, { status: 'approved' }))),
  ).toBe('self_approval');
  expect(await outcomeOf(office.returnProject(on(project)))).toBe('required');

  expect(
    await office.returnProject(on(project, { comment: 'Add a report' })),
  ).toMatchObject({ status: 'draft', returnComment: 'Add a report' });
  expect(await inboxOf(leader)).toMatchObject([
    { body: 'Páramo water\nAdd a report', link: `/projects/${project.id}` },
  ]);
  const report = await mine.addDeadline(on(project, REPORT));
  expect(
    await mine.updateProject(on(project, { budget: 9, status: 'submitted' })),
  ).toMatchObject({ budget: 9, status: 'submitted', returnComment: null });

  const approvals = [1, 2].map(() =>
    outcomeOf(office.approveProject(on(project))),
  );
  expect((await Promise.all(approvals)).sort()).toEqual([
    'move_out_of_order',
    'ok',
  ]);
  await mine.activateProject(on(project));
  await mine.updateDeadline(on(report, { done: true }));
  expect(await office.closeProject(on(project))).toMatchObject({
    status: 'closed',
    deliveredCount: 1,
    editable: [],
  });
  expect(await outcomeOf(mine.deleteDeadline(on(report)))).toBe(
    'project_locked',
  );
});

it('lets only the office change an approved budget, and logs it', async () => {
  const project = await approvedProject(leader, officer);
  expect(
    await outcomeOf(mine.updateProject(on(project, { budget: 2e7 }))),
  ).toBe('project_locked');
  expect(
    await outcomeOf(
      mine.updateProject(on(project, { budget: project.budget })),
    ),
  ).toBe('ok');
  await office.updateProject(
    on(project, { budget: 2e7, reason: 'Second site' }),
  );
  expect((await historyOf(leader, project))[0]).toMatchObject({
    actorName: officer.fullName,
    reason: 'Second site',
    changes: [{ field: 'budget', old: 12_500_000.5, new: 2e7 }],
  });
  expect((await lastNotice(leader)).title).toMatch('budget or dates changed');
});

it('never changes a budget behind a submission made at the same moment', async () => {
  for (let round = 0; round < 8; round++) {
    const project = await draftProject(leader);
    const [submitted] = await Promise.all([
      mine.submitProject(on(project)),
      outcomeOf(mine.updateProject(on(project, { budget: 1 }))),
    ]);
    expect(await mine.getProject({ params: { id: project.id } })).toEqual(
      submitted,
    );
  }
});

it("sends the only officer's own project to the registrar", async () => {
  const registrar = await world.given.person(['registrar']);
  const project = await approvedProject(officer, registrar);
  expect(project.editable).toContain('budget');
  expect(
    await outcomeOf(office.updateProject(on(project, { budget: 1 }))),
  ).toBe('project_locked');
});

it('refuses bad dates, budgets and members', async () => {
  const applicant = await world.given.person(['applicant']);
  const outcomes = [
    { end: '2027-01-31' },
    { budget: -1 },
    { budget: 1.005 },
    { memberIds: [applicant.id] },
  ].map(fields => outcomeOf(draftProject(leader, fields)));
  expect(await Promise.all(outcomes)).toEqual([
    'project_ends_before_start',
    'too_low',
    'too_many_decimals',
    'member_not_eligible',
  ]);
});

it('limits the deliverables of a draft, and deletes them with it', async () => {
  const project = await draftProject(leader);
  await mine.addDeadline(on(project, REPORT));
  await expect(
    leader.sql(
      `insert into deliverables (project_id, title, due) select $1, 'x', '2090-01-01' from generate_series(1, 200)`,
      [project.id],
    ),
  ).rejects.toThrow('too_many_deadlines');
  await mine.deleteProject(on(project));
  expect(
    await world.owner
      .selectFrom('deliverables')
      .selectAll()
      .where('projectId', '=', project.id)
      .execute(),
  ).toEqual([]);
});

it("searches by title or by the leader's name", async () => {
  const teacher = await world.given.person(['teacher'], {
    fullName: 'Inés Quiñones',
  });
  const { id } = await approvedProject(teacher, officer, {
    title: 'Café de origen',
  });
  for (const search of ['origen cafe', 'quinones']) {
    expect(
      (await office.listProjects({ query: { search } })).items,
    ).toMatchObject([{ id }]);
    expect(
      (await office.listProjects({ query: { search, mine: true } })).items,
    ).toEqual([]);
  }
});
