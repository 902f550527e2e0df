import { expect, test } from './support';

const PASSWORD = 'la cordillera azul';

test('a newcomer signs in with a code, gives a name, sets a password and returns with it', async ({
  world,
  open,
}) => {
  const email = 'luz@university.example';
  const phone = await open();
  await phone.fill('E-mail', ' Luz@University.example');
  await phone.tap('Send me a code');
  await phone.fill('Code', '12');
  await phone.tap('Sign in');
  await phone.sees('Enter the 6 digits of the code');
  await phone.fill('Code', world.lastCode(email));
  await phone.tap('Sign in');

  await phone.fill('Full name', 'Luz Marina Peña');
  await phone.tap('Continue');
  await phone.sees('Nothing here yet');

  await phone.menu('Profile');
  await phone.card('Luz Marina Peña').sees('Applicant');
  await phone.tap('Set a password');
  await phone.fill('New password', 'password1');
  await phone.tap('Save');
  await phone.sees('That password is too easy to guess. Choose another');
  await phone.fill('New password', PASSWORD);
  await phone.tap('Save');
  await phone.sees('Change my password');
  await phone.menu('Sign out');

  await phone.tap('Use my password');
  await phone.fill('E-mail', email);
  await phone.fill('Password', 'another one');
  await phone.tap('Sign in');
  await phone.sees('The e-mail or password is wrong');
  await expect(phone.field('E-mail')).toHaveValue(email);
  await phone.fill('Password', PASSWORD);
  await phone.tap('Sign in');
  await phone.sees('Luz Marina Peña');
});

test('a forgotten password is reset by code, which signs the other phone out', async ({
  world,
  open,
}) => {
  const person = await world.given.person(['applicant']);
  const lostPhone = await open(person, '/inbox');
  await lostPhone.sees('Nothing here yet');

  const phone = await open();
  await phone.fill('E-mail', person.email);
  await phone.tap('Use my password');
  await phone.tap('I forgot my password');
  await phone.tap('Send me a code');
  await phone.fill('New password', PASSWORD);
  await phone.fill('Code', world.lastCode(person.email));
  await phone.tap('Sign in');
  await phone.sees(person.fullName);

  await lostPhone.tap('Refresh');
  await lostPhone.sees('Your sign-in has ended. Sign in again to continue.');
});

test('a person changes their language and name, and ends another sign-in', async ({
  world,
  open,
}) => {
  const person = await world.given.person(['applicant']);
  const phone = await open(person, '/profile');
  await phone.chip('Español');
  await phone.tap('Cambiar mi nombre');
  await phone.fill('Nombre completo', 'Andrés Ibáñez');
  await phone.tap('Volver');
  await phone.dialog().tap('Seguir editando');
  await phone.tap('Guardar');
  await phone.card('Andrés Ibáñez').sees('Aspirante');

  await phone.tap('Sesiones abiertas');
  await phone.tap('Cerrar esta sesión');
  await phone.sees('Sesión cerrada');
  await expect(person.api.accounts.getMe()).rejects.toThrow('unauthenticated');
});
