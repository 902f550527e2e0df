import { role } from '@aulario/contract';
import { randomUUID } from 'node:crypto';
import { daysFromToday, refusalOf, sharedWorld } from '../../../test/server';
import { inboxOf } from '../../../test/server/feeds';
import { on, openCase, remindAt } from '../../../test/server/offices';

const world = sharedWorld();
const outsiders = {};
let officer, matter;

beforeAll(async () => {
  officer = await world.given.person(['legal_officer']);
  const former = await world.given.person(['legal_officer']);
  const everyRole = await world.given.person(
    role.options.filter(each => each !== 'legal_officer'),
  );
  Object.assign(outsiders, {
    'a former officer': former,
    'the holder of every other role': everyRole,
  });

  matter = await openCase(officer, {
    ownerId: former.id,
    dueDate: daysFromToday(5),
  });
  await remindAt(world, `${daysFromToday(0)} 12:00 America/Bogota`);
  await former.api.legal.addNote(on(matter, { body: 'Served' }));
  await former.api.legal.startLegalCase({
    ...on(matter),
    headers: { 'idempotency-key': 'start' },
  });
  expect(await inboxOf(former)).toHaveLength(2);
  expect(await former.sql('select from write_receipts')).toHaveLength(1);
  await everyRole.api.people.setRoles(on(former, { roles: ['teacher'] }));
});

const READS = [
  'legal_cases',
  'legal_case_details',
  'legal_deadlines',
  'legal_note_details',
  `change_log where subject = 'legal_case'`,
  `app.agenda('legal_case', null, null, null, null, 9)`,
];

it('an officer can read all of a case, and sees that it needs an owner', async () => {
  for (const source of READS) {
    expect(await officer.sql(`select from ${source}`)).not.toEqual([]);
  }
  expect(
    await officer.sql('select needs_owner from legal_case_details'),
  ).toEqual([{ needs_owner: true }]);
});

it('an officer cannot set a state or a reference, or delete, by hand', async () => {
  for (const write of [
    `update legal_cases set status = 'closed'`,
    `update legal_cases set reference = 'X'`,
    'delete from legal_cases',
    'delete from legal_notes',
  ]) {
    await expect(officer.sql(write)).rejects.toThrow('permission denied');
  }
});

describe.each(['a former officer', 'the holder of every other role'])(
  '%s',
  who => {
    it('cannot read any trace of a case', async () => {
      for (const source of [
        ...READS,
        `notifications where kind <> 'roles_changed'`,
        'write_receipts',
        'app.upcoming_reminders()',
        'app.count_pending()',
        'app.search_pending(null, null, null, null, 9)',
      ]) {
        expect(await outsiders[who].sql(`select from ${source}`)).toEqual([]);
      }
      expect(
        await outsiders[who].api.reminders.countAgenda({
          query: { subject: 'legal_case' },
        }),
      ).toEqual({ overdue: 0, week: 0, later: 0 });
    });

    it("cannot write, or call the office's functions", async () => {
      const { sql } = outsiders[who];
      for (const call of [
        `open_legal_case('case', 'x', 'x', null)`,
        `delete_legal_case('${matter.id}')`,
        `make_move('legal_case', '${matter.id}', 'start', null)`,
        'legal_officers()',
        'search_legal_cases(null, null, null, null, null, null, 9)',
      ]) {
        await expect(sql(`select app.${call}`)).rejects.toThrow('forbidden');
      }
      expect(
        await sql(`update legal_cases set title = 'x' returning 1`),
      ).toEqual([]);
      expect(await sql('delete from legal_deadlines returning 1')).toEqual([]);
      await expect(
        sql(
          `insert into legal_deadlines (case_id, title, due) values ($1, 'x', '2090-01-01')`,
          [matter.id],
        ),
      ).rejects.toThrow('row-level security');
    });

    it('cannot tell a case from none by the refusal', async () => {
      const { legal, flows } = outsiders[who].api;
      const none = { id: randomUUID() };
      expect(await refusalOf(legal.startLegalCase(on(matter)))).toEqual(
        await refusalOf(legal.startLegalCase(on(none))),
      );
      const { refused } = await flows.moveMany({
        body: {
          subject: 'legal_case',
          move: 'start',
          ids: [matter.id, none.id],
        },
      });
      expect(refused.map(({ code }) => code)).toEqual([
        'forbidden',
        'forbidden',
      ]);
    });
  },
);
