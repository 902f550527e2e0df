import {
  daysFromToday,
  eventually,
  outcomeOf,
  sharedWorld,
} from '../../../test/server';
import { historyOf, inboxOf } from '../../../test/server/feeds';
import { on, openCase } from '../../../test/server/offices';

const world = sharedWorld();
let officer, colleague, legal;
beforeEach(async () => {
  officer = await world.given.person(['legal_officer']);
  colleague = await world.given.person(['legal_officer']);
  legal = officer.api.legal;
});

it('gives the earliest unmet due date as dueDate', async () => {
  const matter = await openCase(officer, { dueDate: '2090-05-01' });
  expect(matter).toMatchObject({
    reference: expect.stringMatching(/^JUR-\d{4}-\d{5}$/),
    status: 'open',
    ownerId: officer.id,
    dueDate: '2090-05-01',
  });
  const dueAfter = async change =>
    (await legal.updateCase(on(matter, change))).dueDate;

  const hearing = await legal.addDeadline(
    on(matter, { title: 'Hearing', due: '2090-04-01' }),
  );
  expect(await dueAfter({})).toBe('2090-04-01');
  await legal.updateDeadline(on(hearing, { done: true }));
  expect((await historyOf(colleague, matter))[0].changes).toEqual([
    { field: 'done', about: 'Hearing', old: false, new: true },
  ]);
  expect(await dueAfter({})).toBe('2090-05-01');
  expect(await dueAfter({ dueDate: '2090-06-01' })).toBe('2090-06-01');
  expect(await dueAfter({ dueDate: null })).toBeNull();
});

it('hands a case only to an officer, and mails nothing but its reference', async () => {
  const matter = await openCase(officer);
  const teacher = await world.given.person(['teacher']);
  expect(
    await outcomeOf(legal.updateCase(on(matter, { ownerId: teacher.id }))),
  ).toBe('not_a_legal_officer');

  await legal.updateCase(on(matter, { ownerId: colleague.id }));
  await legal.updateCase(on(matter, { ownerId: officer.id }));
  await colleague.api.legal.closeLegalCase(
    on(matter, { comment: 'Zúñiga settled' }),
  );
  const notices = [...(await inboxOf(colleague)), ...(await inboxOf(officer))];
  expect(notices.map(({ title }) => title)).toEqual([
    'A legal matter has a new owner',
    'A legal matter is now yours',
    'Legal matter: closed',
  ]);
  await eventually(() =>
    expect(
      world.mailbox.mails.filter(({ text }) => text.includes(matter.reference)),
    ).toHaveLength(3),
  );
  expect(JSON.stringify([notices, world.mailbox.mails])).not.toMatch(
    /Dismissal|Zúñiga/,
  );
});

it('closes once, and takes no change until it is reopened', async () => {
  const matter = await openCase(officer, { dueDate: '2090-05-01' });
  const closings = [officer, colleague].map(({ api }) =>
    outcomeOf(api.legal.closeLegalCase(on(matter))),
  );
  expect((await Promise.all(closings)).sort()).toEqual([
    'move_out_of_order',
    'ok',
  ]);

  for (const change of [
    { title: 'Other' },
    { dueDate: null },
    { ownerId: colleague.id },
  ]) {
    expect(await outcomeOf(legal.updateCase(on(matter, change)))).toBe(
      'case_closed',
    );
  }
  expect(
    await outcomeOf(legal.updateCase(on(matter, { status: 'open' }))),
  ).toBe('move_out_of_order');
  for (const change of [
    { status: 'in_progress', title: 'Appeal' },
    { status: 'closed', title: 'Appeal lost' },
  ]) {
    expect(await legal.updateCase(on(matter, change))).toMatchObject(change);
  }
});

it('keeps notes in the order of their dates, unchanged', async () => {
  const matter = await openCase(officer);
  for (const note of [
    { body: 'Second' },
    { body: 'Third' },
    { body: 'First', notedOn: daysFromToday(-3) },
  ]) {
    await legal.addNote(on(matter, note));
  }
  const params = { id: matter.id };
  const first = await legal.listNotes({ params, query: { limit: 1 } });
  const rest = await legal.listNotes({
    params,
    query: { cursor: first.nextCursor },
  });
  expect(first.items).toMatchObject([
    { body: 'Third', notedOn: daysFromToday(0), authorName: officer.fullName },
  ]);
  expect(rest.items.map(({ body }) => body)).toEqual(['Second', 'First']);

  expect(
    await outcomeOf(
      legal.addNote(on(matter, { body: 'Soon', notedOn: daysFromToday(2) })),
    ),
  ).toBe('note_in_future');
  await expect(officer.sql(`update legal_notes set body = ''`)).rejects.toThrow(
    'permission denied',
  );
  await expect(
    officer.sql(
      `insert into legal_notes (case_id, author_id, noted_on, body) values ($1, $2, '2020-01-01', 'x')`,
      [matter.id, colleague.id],
    ),
  ).rejects.toThrow('row-level security');
});

it('lets only its owner delete a case, and only before any work', async () => {
  const mistake = await openCase(officer, { dueDate: '2090-05-01' });
  const noted = await openCase(officer);
  await legal.addNote(on(noted, { body: 'Served' }));
  for (const kept of [
    noted,
    await openCase(officer, { status: 'in_progress' }),
    await openCase(colleague),
  ]) {
    expect(await outcomeOf(legal.deleteCase(on(kept)))).toBe('case_on_record');
  }
  expect(await outcomeOf(legal.deleteCase(on(mistake)))).toBe('ok');
  expect(await outcomeOf(legal.deleteCase(on(mistake)))).toBe('not_found');
});

it('searches by reference, title and parties, without accents', async () => {
  const lease = await openCase(officer, {
    kind: 'contract',
    title: 'Lease',
    parties: 'Cafetería Ñapa',
  });
  const claim = await openCase(colleague, { parties: 'Cafetería Ñapa' });
  const found = async query =>
    (
      await legal.listCases({ query: { search: 'napa cafeteria', ...query } })
    ).items.map(({ id }) => id);
  expect(await found({})).toEqual([claim.id, lease.id]);
  expect(await found({ mine: true })).toEqual([lease.id]);
  expect(await found({ kind: 'case' })).toEqual([claim.id]);
  expect(await found({ status: 'closed' })).toEqual([]);
  expect(await found({ search: lease.reference })).toEqual([lease.id]);
});
