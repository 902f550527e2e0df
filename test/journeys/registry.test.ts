import { daysFromToday } from '../server/given';
import { expect, test } from './support';

test('a registrar sets an empty university up from Home', async ({
  world,
  open,
}) => {
  const phone = await open(
    await world.given.person(['registrar'], { fullName: 'Marta Gil' }),
  );
  await phone.sees('Nothing here yet');

  await phone.tap('Name the institution');
  await phone.fill('Name', 'Universidad del Sur');
  for (const [field, option] of [
    ['Time zone', 'Lima'],
    ['Currency', 'Peruvian Sol'],
  ]) {
    await phone.tap(new RegExp(`^${field}:`));
    await phone.dialog().fill('Search', 'peru');
    await phone.dialog().chip(new RegExp(`^${option}`));
  }
  await phone.tap('Save');

  await phone.tap('Add the first term');
  await phone.fill('Name', '2027-1');
  await phone.pickDate('First day', daysFromToday(-7));
  await phone.pickDate('Last day', daysFromToday(100));
  await phone.tap('Save');
  await phone.toggle('Enrollment open');
  await phone.dialog().tap('Open enrollment');
  await expect(
    phone.page.getByRole('switch', { name: 'Enrollment open' }),
  ).toBeChecked();
  await phone.tap('Back');
  await phone.card('2027-1').sees('Enrollment open');

  await phone.tap('Add directors and teachers');
  await phone.fill('E-mail', 'ivan@university.example');
  await phone.fill('Full name', 'Iván Peña');
  await phone.chip('Program director');
  await phone.chip('Teacher');
  await phone.tap('Save');

  await phone.tap('Add a program');
  await phone.fill('Name', 'Biology');
  await phone.fill('Code', 'bio');
  await phone.pick('Director', 'Iván Peña');
  await phone.tap('Save');

  await phone.tap('Add rooms');
  await phone.fill('Name', 'Lab 1');
  await phone.fill('Capacity', '24');
  await phone.tap('Save');
  await phone.sees('1 step');

  await world.given.plan(
    await world.owner.selectFrom('programs').select('id').executeTakeFirst(),
  );
  await world.given.person(['applicant'], { fullName: 'Sara Ríos' });
  await phone.tap('Add students');
  await phone.pick('Person', 'Sara Ríos');
  await phone.pick('Program', 'Biology');
  await phone.fill('Student code', 'b-1');
  await phone.tap('Save');
  await phone.tap(/^1\s*Active students/);
  await phone.card('Sara Ríos, B-1').sees('Biology · plan 1');

  await phone.menu('Change log');
  await phone.sees('Sara Ríos · B-1');
  await phone.sees('Iván Peña · ivan@university.example');
  await phone.chip('Term');
  await phone.card(/2027-1, Marta Gil/).sees('No → Yes');
  await phone.tap(/No → Yes/);
  await phone.sees('History');
});

test("a change of roles, and a disabled account, reach the person's phone", async ({
  world,
  open,
}) => {
  const person = await world.given.person(['applicant'], {
    fullName: 'Óscar Núñez',
  });
  const theirs = await open(person, '/profile');
  await theirs.sees('Applicant');
  const phone = await open(await world.given.person(['registrar']), '/people');
  await phone.fill('Name, e-mail or document', 'oscar');
  await phone.tap(/^Óscar Núñez/);
  await phone.tap('Change roles');
  await phone.chip('Teacher');
  await phone.tap('Save');
  await phone.card('Óscar Núñez').sees('Teacher');

  await theirs.page.reload();
  await theirs.tap('Inbox, 1 unread');
  await theirs.tap(/^Your roles changed/);
  await theirs.card('Óscar Núñez').sees('Teacher');
  await expect(theirs.button('Inbox')).toBeVisible();

  await phone.tap('Disable account');
  await phone.dialog().tap('Disable account');
  await phone.sees('Disabled');
  await theirs.page.reload();
  await theirs.sees('Your sign-in has ended. Sign in again to continue.');
});

test('Home says when a card could not be loaded, until a retry works', async ({
  world,
  open,
}) => {
  const warning = 'Something did not load. More may be waiting for you.';
  const phone = await open(await world.given.person(['registrar']));
  await phone.sees('Nothing here yet');
  await phone.page.route('**/notifications?*', route => route.abort());
  await phone.page.reload();
  await phone.sees(warning);

  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await phone.doesNotSee(warning);
});
