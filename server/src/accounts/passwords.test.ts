import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';

const world = sharedWorld();
const PASSWORD = 'mañana llueve en Tunja';
const NEXT_PASSWORD = 'otro río, otra piedra';

const signIn = (email, password) =>
  world.anonymous.api.accounts.signIn({ body: { email, password } });

async function personWithPassword() {
  const person = await world.given.person(['student']);
  await person.api.accounts.setPassword({ body: { password: PASSWORD } });
  return person;
}

it('signs in with a password, however the keyboard composes its accents', async () => {
  const { email, id } = await personWithPassword();
  const { accessToken } = await signIn(email, PASSWORD.normalize('NFD'));
  expect(await world.apiWith(accessToken).accounts.getMe()).toMatchObject({
    id,
    hasPassword: true,
  });
});

it('refuses a wrong password and an unknown address alike', async () => {
  const { email } = await personWithPassword();
  const wrong = await refusalOf(signIn(email, 'not the one'));
  expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' });
  expect(
    await refusalOf(signIn('nobody@university.example', 'not the one')),
  ).toEqual(wrong);
});

it.each([
  ['short', 'too_short'],
  ['Password1', 'common_password'],
  ['12345678', 'common_password'],
  ['Contraseña123', 'common_password'],
  ['xyxyxyxy', 'common_password'],
])('refuses to set %s', async (password, code) => {
  const { api } = await world.given.person(['student']);
  expect(
    await outcomeOf(api.accounts.setPassword({ body: { password } })),
  ).toBe(code);
});

it('stops after 10 wrong guesses, from either door, and a code lifts the stop', async () => {
  const { email, api } = await personWithPassword();
  for (let guess = 0; guess < 5; guess++) {
    expect(await outcomeOf(signIn(email, 'guess'))).toBe('wrong_credentials');
    expect(
      await outcomeOf(
        api.accounts.setPassword({
          body: { password: NEXT_PASSWORD, currentPassword: 'guess' },
        }),
      ),
    ).toBe('wrong_current_password');
  }
  expect(await outcomeOf(signIn(email, PASSWORD))).toBe('too_many_requests');

  await api.accounts.requestCode({ body: { email } });
  await api.accounts.signIn({ body: { email, code: world.lastCode(email) } });
  expect(await outcomeOf(signIn(email, PASSWORD))).toBe('ok');
});

it('ends the other sign-ins when the password is changed', async () => {
  const person = await personWithPassword();
  const elsewhere = await world.signedIn(person);
  await person.api.accounts.setPassword({
    body: { password: NEXT_PASSWORD, currentPassword: PASSWORD },
  });

  expect(await outcomeOf(person.api.accounts.getMe())).toBe('ok');
  expect(await outcomeOf(elsewhere.api.accounts.getMe())).toBe(
    'unauthenticated',
  );
  expect(await outcomeOf(signIn(person.email, PASSWORD))).toBe(
    'wrong_credentials',
  );
});

it('resets a password by code, and a weak choice does not spend the code', async () => {
  const { email, api } = await personWithPassword();
  const { accounts } = world.anonymous.api;
  await accounts.requestCode({ body: { email } });
  const reset = password =>
    accounts.resetPassword({
      body: { email, password, code: world.lastCode(email) },
    });

  expect(await outcomeOf(reset('password'))).toBe('common_password');
  expect(await outcomeOf(reset(NEXT_PASSWORD))).toBe('ok');
  expect(await outcomeOf(signIn(email, NEXT_PASSWORD))).toBe('ok');
  expect(await outcomeOf(api.accounts.getMe())).toBe('unauthenticated');
});
