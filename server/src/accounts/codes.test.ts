import { sql } from 'kysely';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();

const ask = (email, headers?) =>
  world.anonymous.api.accounts.requestCode({ body: { email }, headers });
const signIn = (email, code) =>
  world.anonymous.api.accounts.signIn({ body: { email, code } });
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeFor(email) {
  await ask(email);
  return world.lastCode(email);
}

it('makes an applicant at the first sign-in, however the address and code are typed', async () => {
  await ask('  Ana.Ruiz@University.Example ');
  const code = world.lastCode('ana.ruiz@university.example');
  const { accessToken } = await signIn(
    'ANA.RUIZ@university.example',
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );

  expect(await world.apiWith(accessToken).accounts.getMe()).toMatchObject({
    email: 'ana.ruiz@university.example',
    fullName: '',
    roles: ['applicant'],
    hasPassword: false,
  });
});

it('answers a stranger as it answers a user', async () => {
  const user = await world.given.person(['teacher']);
  expect(await ask('stranger@university.example')).toEqual(
    await ask(user.email),
  );
  const [ofStranger, ofUser] = await Promise.all(
    ['stranger@university.example', user.email].map(email =>
      refusalOf(signIn(email, otherThan(world.lastCode(email)))),
    ),
  );
  expect(ofStranger).toEqual(ofUser);
});

it('writes the mail in the language asked for', async () => {
  await ask('luz@university.example', { 'accept-language': 'es' });
  expect(world.mailbox.mails[0].subject).toBe(
    'Tu código para entrar a Aulario',
  );
});

describe('a code', () => {
  it('works once, even when sent twice at the same moment', async () => {
    const email = 'once@university.example';
    const code = await codeFor(email);
    const outcomes = await Promise.all(
      [1, 2].map(() => outcomeOf(signIn(email, code))),
    );
    expect(outcomes.sort()).toEqual(['ok', 'wrong_code']);
  });

  it.each([
    [4, 'ok'],
    [5, 'wrong_code'],
  ])('after %i wrong tries gives %s', async (tries, outcome) => {
    const email = `tries${tries}@university.example`;
    const code = await codeFor(email);
    await Promise.all(
      Array.from({ length: tries }, () =>
        outcomeOf(signIn(email, otherThan(code))),
      ),
    );
    expect(await outcomeOf(signIn(email, code))).toBe(outcome);
  });

  it.each([
    [9, 'ok'],
    [10, 'wrong_code'],
  ])('after %i minutes gives %s', async (minutes, outcome) => {
    const email = `late${minutes}@university.example`;
    const code = await codeFor(email);
    await sql`update sign_in_codes set expires_at = expires_at - make_interval(mins => ${minutes})`.execute(
      world.owner,
    );
    expect(await outcomeOf(signIn(email, code))).toBe(outcome);
  });

  it("does not open another person's account", async () => {
    const code = await codeFor('mine@university.example');
    await sql`update sign_in_codes set email = 'yours@university.example' where email = 'mine@university.example'`.execute(
      world.owner,
    );
    expect(await outcomeOf(signIn('yours@university.example', code))).toBe(
      'wrong_code',
    );
  });
});

it('limits codes for one account without stopping its neighbours', async () => {
  for (let sent = 0; sent < 5; sent++) {
    await ask('eager@university.example');
  }
  expect(await refusalOf(ask('eager@university.example'))).toMatchObject({
    status: 429,
    detail: 'Too many attempts. Try again in 15 min',
  });
  expect(await outcomeOf(ask('neighbour@university.example'))).toBe('ok');
});

it('says so when the mail server is down', async () => {
  world.mailbox.accepting = false;
  const problem = await refusalOf(ask('waiting@university.example'));
  world.mailbox.accepting = true;
  expect(problem).toMatchObject({ status: 503, code: 'mail_unavailable' });
});
