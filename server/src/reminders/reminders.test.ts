import { weekdayOf } from '@aulario/contract';
import { sql } from 'kysely';
import { daysFromToday, eventually, sharedWorld } from '../../../test/server';
import { inboxOf } from '../../../test/server/feeds';
import {
  approvedProject,
  draftProject,
  on,
  openCase,
  remindAt,
} from '../../../test/server/offices';
import { startServer } from '../startServer';

const world = sharedWorld();
const newOfficer = () => world.given.person(['legal_officer']);
// A year that the real job, which also runs here, has not reached.
const remindOn = (day, time = '08:00') =>
  remindAt(world, `2090-03-${day} ${time} America/Bogota`);
const remindersOf = async (person, { id }) =>
  (await inboxOf(person))
    .filter(
      ({ title, link }) => title.includes('deadline') && link.endsWith(id),
    )
    .map(({ title }) => title.split('deadline ')[1])
    .reverse();
const setZone = timeZone =>
  world.owner.updateTable('institution').set({ timeZone }).execute();

async function dueOnThe20th() {
  const officer = await newOfficer();
  return [officer, await openCase(officer, { dueDate: '2090-03-20' })];
}

afterEach(() => setZone('America/Bogota'));

it('reminds 7 days before, the day before and on the day, once each', async () => {
  const [officer, matter] = await dueOnThe20th();
  for (const day of [12, 13, 14, 18, 19, 20, 21]) {
    await Promise.all([remindOn(day), remindOn(day)]);
  }
  expect(await remindersOf(officer, matter)).toEqual([
    'in 7 days',
    'tomorrow',
    'today',
  ]);

  const mails = () =>
    world.mailbox.mails.filter(({ to }) => to === officer.email);
  await eventually(() => expect(mails()).toHaveLength(3));
  expect(mails()[0].text).toContain(
    `${matter.reference}\nDue date: 20 March 2090`,
  );
  expect(JSON.stringify(mails())).not.toMatch(/Dismissal|Zúñiga/);
});

it("waits for a civil hour in the institution's time zone", async () => {
  const [officer, matter] = await dueOnThe20th();
  await remindOn(13, '07:59');
  await remindOn(13, '23:00');
  expect(await remindersOf(officer, matter)).toEqual([]);
  await setZone('Asia/Tokyo');
  await remindOn(13, '23:00');
  expect(await remindersOf(officer, matter)).toEqual(['in 6 days']);
});

it('sends one true reminder after downtime', async () => {
  const [officer, matter] = await dueOnThe20th();
  for (const day of [17, 23, 24]) {
    await remindOn(day);
  }
  expect(await remindersOf(officer, matter)).toEqual(['in 3 days', 'missed']);
});

it('reminds again when the date or the owner changes', async () => {
  const [first, matter] = await dueOnThe20th();
  const second = await newOfficer();
  for (const change of [
    {},
    { dueDate: '2090-03-18' },
    { ownerId: second.id },
    { ownerId: first.id },
  ]) {
    await first.api.legal.updateCase(on(matter, change));
    await remindOn(15);
  }
  expect(await remindersOf(first, matter)).toEqual([
    'in 5 days',
    'in 3 days',
    'in 3 days',
  ]);
  expect(await remindersOf(second, matter)).toEqual(['in 3 days']);
});

it('reminds the office when the owner has left it', async () => {
  const [former, matter] = await dueOnThe20th();
  const colleague = await newOfficer();
  await world.owner
    .updateTable('users')
    .set({ roles: [] })
    .where('id', '=', former.id)
    .execute();
  await remindOn(19);
  expect(await remindersOf(colleague, matter)).toEqual(['tomorrow']);
  expect(
    await world.owner
      .selectFrom('sentReminders')
      .selectAll()
      .where('userId', '=', former.id)
      .execute(),
  ).toEqual([]);
});

it('reminds of open deliverables, and of nothing met, closed or unapproved', async () => {
  const leader = await world.given.person(['teacher']);
  const { projects } = leader.api;
  const approved = await approvedProject(
    leader,
    await world.given.person(['research_officer']),
  );
  const draft = await draftProject(leader);
  const report = { title: 'Report', due: '2090-03-20' };
  const [met] = await Promise.all(
    [approved, approved, draft].map(project =>
      projects.addDeadline(on(project, report)),
    ),
  );
  await projects.updateDeadline(on(met, { done: true }));
  const [officer, matter] = await dueOnThe20th();
  await officer.api.legal.closeLegalCase(on(matter));

  await remindOn(20);
  expect(await remindersOf(leader, approved)).toEqual(['today']);
  expect(await remindersOf(leader, draft)).toEqual([]);
  expect(await remindersOf(officer, matter)).toEqual([]);
});

it('sends a reminder once when two servers run the job', async () => {
  const hoursWest = new Date().getUTCHours() - 12;
  // A zone in which it is about noon, on the same day as in UTC.
  await setZone(`Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`);
  const second = await startServer(world.settings);
  try {
    const officer = await newOfficer();
    const matter = await openCase(officer, { dueDate: '2020-01-01' });
    await sql`select graphile_worker.add_job('send_reminders') from generate_series(1, 6)`.execute(
      world.owner,
    );
    await eventually(async () =>
      expect(
        (
          await sql`select from graphile_worker.jobs where task_identifier = 'send_reminders'`.execute(
            world.owner,
          )
        ).rows,
      ).toEqual([]),
    );
    expect(await remindersOf(officer, matter)).toEqual(['missed']);
  } finally {
    await second.stop();
  }
});

it('gives a phone the reminders to come, with only the reference', async () => {
  const [officer, colleague] = [await newOfficer(), await newOfficer()];
  const matter = await openCase(officer, { dueDate: daysFromToday(3) });
  const { items } = await officer.api.reminders.listReminders();
  expect(items).toMatchObject([
    {
      at: `${daysFromToday(2)}T13:00:00.000Z`,
      title: 'Legal matter: deadline tomorrow',
      link: `/legal-cases/${matter.id}`,
    },
    {
      at: `${daysFromToday(3)}T13:00:00.000Z`,
      title: 'Legal matter: deadline today',
    },
  ]);
  expect(JSON.stringify(items)).not.toMatch(/Dismissal|Zúñiga/);
  expect((await colleague.api.reminders.listReminders()).items).toEqual([]);
});

it('splits the agenda at today and at Sunday, and pages it', async () => {
  const officer = await newOfficer();
  const { listAgenda, countAgenda } = officer.api.reminders;
  // From Monday to Sunday. A weekend looks ahead to the coming week.
  const toSunday = [6, 5, 4, 3, 2, 8, 7][weekdayOf(daysFromToday(0)) - 1];
  for (const days of [toSunday + 1, toSunday, 0, -1]) {
    await openCase(officer, { dueDate: daysFromToday(days) });
  }
  const query = { subject: 'legal_case', mine: true };
  expect(await countAgenda({ query })).toEqual({
    overdue: 1,
    week: 2,
    later: 1,
  });

  const first = await listAgenda({ query: { ...query, limit: 2 } });
  const rest = await listAgenda({
    query: { ...query, cursor: first.nextCursor },
  });
  expect([...first.items, ...rest.items].map(({ period }) => period)).toEqual([
    'overdue',
    'week',
    'week',
    'later',
  ]);
  expect(
    (await listAgenda({ query: { ...query, period: 'later' } })).items,
  ).toEqual([rest.items[1]]);
});
