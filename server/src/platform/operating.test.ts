import { runServerCommand } from '../../../dev/serverProcess';
import { sharedWorld } from '../../../test/server';
import { ownerLogin } from './database/connections';
import { createMailer } from './mail';
import * as settings from './settings';

const world = sharedWorld();

afterEach(() => jest.restoreAllMocks());

it('gives every reply a request id of its own', async () => {
  const replies = await Promise.all(
    ['/health', '/me', '/nowhere', '/rooms/%zz'].map(path =>
      fetch(world.url + path),
    ),
  );
  const ids = replies.map(({ headers }) => headers.get('x-request-id'));

  expect(replies.map(({ status }) => status)).toEqual([200, 401, 404, 400]);
  expect(await replies[3].json()).toMatchObject({ code: 'malformed' });
  expect([...new Set(ids)]).toEqual(
    replies.map(() => expect.stringMatching(/^[\da-f-]{36}$/)),
  );
});

it('keeps the facts of a refusal out of the fields that PostgreSQL logs', async () => {
  const { message, detail, hint, where } = await world.anonymous
    .sql('select app.refuse($1, $2)', [
      'missing_scores',
      { students: ['Ana Ruiz'] },
    ])
    .catch(error => error);

  expect(message).toBe('missing_scores');
  expect([detail, hint, where].join()).not.toContain('Ana Ruiz');
});

it('does not let requests run as the owner', async () => {
  await expect(
    runServerCommand(
      {
        ...world.settings,
        DATABASE_REQUEST_ROLE: ownerLogin(world.settings).user,
      },
      'registrar',
      'ana@university.example',
    ),
  ).rejects.toThrow('DATABASE_REQUEST_ROLE: access rules would not bind');
}, 120_000);

it.each(['', '?requireTLS=false&ignoreTLS=true'])(
  'sends no mail in clear beyond loopback, with options "%s"',
  async options => {
    jest.spyOn(settings, 'isLoopback').mockReturnValue(false);
    const mailer = createMailer({
      ...world.settings,
      SMTP_URL: world.mailbox.url + options,
    });

    await expect(
      mailer.send({ to: 'ana@university.example', subject: 'Hi', text: 'Hi' }),
    ).rejects.toThrow('Mail was not sent');
    expect(world.mailbox.mails).toEqual([]);
  },
);
