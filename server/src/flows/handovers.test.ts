import { sharedWorld } from '../../../test/server';
import { apply } from '../../../test/server/admissions';
import { editSection } from '../../../test/server/enrollment';
import { inboxOf } from '../../../test/server/feeds';
import { givenClass } from '../../../test/server/givenClass';
import { on } from '../../../test/server/offices';
import { filePlan } from '../../../test/server/teaching';

const world = sharedWorld();
let registrar;
beforeEach(async () => {
  registrar = await world.given.person(['registrar']);
});

const linksSentTo = async person =>
  (await inboxOf(person)).map(({ link }) => link).reverse();

async function programWithApplications() {
  const { given } = world;
  const program = await given.program();
  const term = await given.term({ admissionsOpen: true });
  for (const fullName of ['Ana', 'Beto']) {
    await apply(await given.person(['applicant'], { fullName }), program, term);
  }
  return program;
}

it("tells a program's new director once of all that waits", async () => {
  const program = await programWithApplications();
  const heir = await world.given.person(['director']);
  for (const name of ['Biology', 'Botany']) {
    await registrar.api.registry.updateProgram(
      on(program, { name, directorId: heir.id }),
    );
  }
  expect(await inboxOf(heir)).toMatchObject([
    { body: '2 records now wait for your decision.', link: '/approvals' },
  ]);
  expect(await linksSentTo(registrar)).toEqual([]);
});

it.each([
  ['loses the role', 'setRoles', { roles: ['teacher'] }],
  ['is disabled', 'updatePerson', { disabled: true }],
])('tells the registrar when a director %s', async (_case, call, body) => {
  const { director } = await programWithApplications();
  await registrar.api.people[call](on(director, body));
  expect(await linksSentTo(registrar)).toEqual(['/approvals']);
});

it("tells the director of a teacher's new home program of their work plan", async () => {
  const teacher = await world.given.person(['teacher']);
  const plan = await filePlan(teacher, await world.given.term());
  const { id: programId, director } = await world.given.program();
  await registrar.api.workPlans.setHomeProgram(on(teacher, { programId }));
  expect(await linksSentTo(director)).toEqual([`/work-plans/${plan.id}`]);
});

it("tells a section's new teacher of an appeal", async () => {
  const group = await givenClass(world, { names: ['Ana'] });
  await group.fill([[2, 2]]);
  await group.submit();
  const [{ api, sql }] = group.students;
  const [{ id: processId }] = await sql(
    `select id from processes where effect = 'grade_appeal'`,
  );
  const answers = { sectionId: group.section.id, reason: 'Miscounted' };
  const appeal = await api.requests.createRequest({
    body: { processId, answers },
  });
  await api.requests.submitRequest(on(appeal));

  const heir = await world.given.person(['teacher']);
  await editSection(group.program.director, group.section, {
    teacherId: heir.id,
  });
  expect(await linksSentTo(heir)).toContain(`/requests/${appeal.id}`);
});
