import { role } from '@aulario/contract';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { inboxOf } from '../../../test/server/feeds';
import { draftProject, on } from '../../../test/server/offices';

const world = sharedWorld();
let leader, member, officer, stranger, project;

beforeEach(async () => {
  leader = await world.given.person(['teacher']);
  member = await world.given.person(['student']);
  officer = await world.given.person(['research_officer']);
  stranger = await world.given.person(
    role.options.filter(each => each !== 'research_officer'),
  );
  project = await draftProject(leader, { memberIds: [member.id, member.id] });
  await leader.api.projects.addDeadline(
    on(project, { title: 'Report', due: '2090-06-01' }),
  );
});

async function readBy(person) {
  const [seen] = await person.sql(
    `select exists (select from projects where id = $1) as project,
      exists (select from deliverables where project_id = $1) as deliverables,
      exists (select from change_log where subject_id = $1) as log,
      $1 in (select id from app.search_projects(null, null, null, null, null, null, 99)) as list,
      $1 in (select record_id from app.agenda('project', null, null, null, null, 99)) as agenda`,
    [project.id],
  );
  return Object.keys(seen).filter(part => seen[part]);
}
const RECORD = ['project', 'deliverables', 'log', 'list'];
const readings = () =>
  Promise.all([leader, member, officer, stranger].map(readBy));

it('can be read by its team, and by the office once submitted', async () => {
  expect(await readings()).toEqual([RECORD, RECORD, [], []]);
  expect(await inboxOf(member)).toMatchObject([
    { title: 'You were added to a project' },
  ]);
  await leader.api.projects.submitProject(on(project));
  await officer.api.projects.approveProject(on(project));
  const followed = [...RECORD, 'agenda'];
  expect(await readings()).toEqual([followed, RECORD, followed, []]);
});

it('cannot be changed by a member or a stranger', async () => {
  for (const person of [member, stranger]) {
    await expect(
      person.sql(`select app.update_project($1, '{"budget": 1}', null)`, [
        project.id,
      ]),
    ).rejects.toThrow('forbidden');
    await expect(
      person.sql(
        `insert into deliverables (project_id, title, due) values ($1, 'x', '2090-01-01')`,
        [project.id],
      ),
    ).rejects.toThrow(/forbidden|row-level security/);
    await expect(
      person.sql('select app.sum_project_budgets()'),
    ).rejects.toThrow('forbidden');
    expect(await person.sql('delete from projects returning 1')).toEqual([]);
  }
  await expect(
    member.sql('update deliverables set done = true'),
  ).rejects.toThrow('forbidden');
});

it('cannot be approved by hand, or made in the name of another', async () => {
  await expect(
    leader.sql(`update projects set status = 'approved'`),
  ).rejects.toThrow('permission denied');
  await leader.sql(
    `select app.update_project($1, '{"status": "approved"}', null)`,
    [project.id],
  );
  expect(await leader.sql('select status from projects')).toEqual([
    { status: 'draft' },
  ]);

  const insert = `insert into projects (type, title, leader_id, budget, start, "end") values ('research', 'x', $1, 1, '2090-01-01', '2090-01-01')`;
  await expect(stranger.sql(insert, [leader.id])).rejects.toThrow(
    'row-level security',
  );
  await expect(member.sql(insert, [member.id])).rejects.toThrow(
    'row-level security',
  );
});

it('finds members by name alone, and tells only their role and program', async () => {
  const { given } = world;
  const plan = await given.plan(await given.program({ name: 'Biology' }));
  const student = await given.student(plan, await given.term(), {
    fullName: 'Ana Peña',
    email: 'hidden@university.example',
  });
  const teacher = await given.person(['teacher'], { fullName: 'Luis Peña' });
  await given.person(['applicant'], { fullName: 'Eva Peña' });
  await given.person(['student'], { fullName: 'Sol Peña', disabled: true });
  const find = search => leader.api.projects.findMembers({ query: { search } });

  expect((await find('pena')).items).toEqual([
    {
      id: teacher.id,
      fullName: 'Luis Peña',
      role: 'teacher',
      programName: null,
    },
    {
      id: student.id,
      fullName: 'Ana Peña',
      role: 'student',
      programName: 'Biology',
    },
  ]);
  for (const probe of ['hidden', 'pena hid', '%%%']) {
    expect((await find(probe)).items).toEqual([]);
  }
  expect(await outcomeOf(find('pe'))).toBe('too_short');
  expect(await leader.sql(`select from app.find_project_members('')`)).toEqual(
    [],
  );
  await expect(
    member.sql(`select app.find_project_members('pena')`),
  ).rejects.toThrow('forbidden');
});
