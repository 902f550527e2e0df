import { sql } from 'kysely';
import { outcomeOf, sharedWorld } from '../../../test/server';
import { clearExpired } from './clearExpired';

const world = sharedWorld();

const refresh = ({ refreshToken }) =>
  world.anonymous.api.accounts.refresh({ body: { refreshToken } });
const reach = ({ accessToken }) =>
  outcomeOf(world.apiWith(accessToken).accounts.getMe());

it('lets an access token expire after 15 minutes, and refreshes it', async () => {
  const { id, tokens } = await world.given.person(['student']);
  await sql`update session_tokens set issued_at = now() - interval '15 minutes' where user_id = ${id}`.execute(
    world.owner,
  );
  expect(await reach(tokens)).toBe('unauthenticated');
  expect(await reach(await refresh(tokens))).toBe('ok');
});

it('takes a refresh token again when its reply was lost', async () => {
  const { tokens } = await world.given.person(['student']);
  await refresh(tokens);
  const received = await refresh(tokens);
  expect(await reach(await refresh(received))).toBe('ok');
});

it('ends the sign-in when a token is replayed after its successor was used', async () => {
  const { tokens } = await world.given.person(['student']);
  const newest = await refresh(await refresh(tokens));
  expect(await outcomeOf(refresh(tokens))).toBe('unauthenticated');
  expect(await reach(newest)).toBe('unauthenticated');
  expect(await outcomeOf(refresh(newest))).toBe('unauthenticated');
});

it('ends a sign-in that rests for 30 days, and then clears it', async () => {
  const resting = await world.given.person(['student']);
  const active = await world.given.person(['student']);
  await sql`update sessions set last_seen_at = now() - interval '30 days' where user_id = ${resting.id}`.execute(
    world.owner,
  );
  expect(await outcomeOf(refresh(resting.tokens))).toBe('unauthenticated');

  await clearExpired.run({}, { db: world.owner });
  const left = await world.owner
    .selectFrom('sessions')
    .select('userId')
    .where('userId', 'in', [resting.id, active.id])
    .execute();
  expect(left).toEqual([{ userId: active.id }]);
});

it('signs out', async () => {
  const { api, tokens } = await world.given.person(['student']);
  await api.accounts.signOut();
  expect(await reach(tokens)).toBe('unauthenticated');
  expect(await outcomeOf(refresh(tokens))).toBe('unauthenticated');
});

it("lists and ends one's own devices only", async () => {
  const person = await world.given.person(['student']);
  const elsewhere = await world.signedIn(person);
  const registrar = await world.given.person(['registrar']);
  const { items } = await person.api.accounts.listDevices();
  expect(items.map(device => device.current)).toEqual([true, false]);

  const params = { id: items[1].id };
  expect(
    await outcomeOf(registrar.api.accounts.signOutDevice({ params })),
  ).toBe('not_found');
  await person.api.accounts.signOutDevice({ params });
  expect(await reach(elsewhere.tokens)).toBe('unauthenticated');
});

describe('in SQL, a request', () => {
  it.each([
    'passwords',
    'sign_in_codes',
    'session_tokens',
    'attempt_counters',
    'installation',
  ])('cannot read %s', async table => {
    const registrar = await world.given.person(['registrar']);
    await expect(registrar.sql(`select * from ${table}`)).rejects.toThrow(
      'permission denied',
    );
  });

  it('cannot open a session, set a code or read a hash without the server key', async () => {
    const { id, email } = await world.given.person(['registrar']);
    const { sql: query } = world.anonymous;
    await expect(
      query(`select app.open_session('guess', $1, null, 'a', 'b')`, [id]),
    ).rejects.toThrow('forbidden');
    await expect(
      query(`select app.store_code(null, $1, 'a', 5, 10)`, [email]),
    ).rejects.toThrow('forbidden');
    await expect(
      query(`select app.password_hash('', $1)`, [email]),
    ).rejects.toThrow('forbidden');
  });
});
