import { sql } from 'kysely';
import { eventually, outcomeOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();

const notify = (...people) =>
  sql`select internal.notify(${people.map(person => person.id)}, 'matriculated', '{"program": "Law", "studentCode": "7"}', true)`.execute(
    world.owner,
  );
const mailsTo = ({ email }) =>
  world.mailbox.mails.filter(mail => mail.to === email);

it("reads in the reader's language, and counts what is unread", async () => {
  const person = await world.given.person(['student']);
  const { inbox } = person.api;
  await Promise.all([notify(person), notify(person), notify(person)]);

  const { items } = await inbox.listNotifications({
    query: {},
    headers: { 'accept-language': 'es' },
  });
  expect(items[0]).toMatchObject({
    title: 'Te damos la bienvenida a Law',
    link: '/progress',
    read: false,
  });
  await inbox.markRead({ params: { id: items[0].id } });
  expect(await inbox.countUnread()).toEqual({ unread: 2 });
  await inbox.markAllRead();
  expect(
    (await inbox.listNotifications({ query: { unread: true } })).items,
  ).toEqual([]);
});

it("keeps one person's notifications from everyone else", async () => {
  await notify(await world.given.person(['student']));
  const registrar = await world.given.person(['registrar']);
  expect(await registrar.sql('select from notifications')).toEqual([]);
  expect(
    await registrar.sql('update notifications set read = true returning id'),
  ).toEqual([]);
});

it('mails those who have not turned it off, with a link that opens the app', async () => {
  const reader = await world.given.person(['student']);
  const quiet = await world.given.person(['student']);
  await quiet.api.accounts.updateMe({ body: { mailNotices: false } });
  await notify(quiet, reader);
  await eventually(async () =>
    expect(
      (await sql`select from graphile_worker.jobs`.execute(world.owner)).rows,
    ).toEqual([]),
  );

  expect(mailsTo(quiet)).toEqual([]);
  expect(mailsTo(reader)).toMatchObject([{ subject: 'Welcome to Law' }]);
  const [path] = /\/open\S+/.exec(mailsTo(reader)[0].text);
  const response = await fetch(world.url + path, { redirect: 'manual' });
  expect(response.headers.get('location')).toBe('aulario://progress');
});

it('loses no mail, and blocks nothing, while the mail server is down', async () => {
  const person = await world.given.person(['student']);
  world.mailbox.accepting = false;
  await notify(person);
  await eventually(async () =>
    expect(
      (
        await sql`select from graphile_worker.jobs where last_error is not null`.execute(
          world.owner,
        )
      ).rows,
    ).toHaveLength(1),
  );
  expect(await outcomeOf(person.api.inbox.markAllRead())).toBe('ok');

  world.mailbox.accepting = true;
  await eventually(() => expect(mailsTo(person)).toHaveLength(1));
});
