import { screen } from '@testing-library/react-native';
import { screenTable } from '../../src/config/screens';
import { fakeWorld } from '../fake/fakeWorld';
import { givenTerm } from '../fake/givenTerm';
import { button, menu, phoneOf, tap, type } from './startApp';

const heading = name => screen.getByRole('heading', { name });

it('follows a link once its reader has signed in', async () => {
  const world = fakeWorld();
  const { student } = await givenTerm(world);
  await student.api.accounts.setPassword({
    body: { password: 'nevado del ruiz' },
  });
  const phone = await phoneOf(world);
  await phone.start('aulario://enrollment');

  await tap('Use my password');
  await type('E-mail', student.email);
  await type('Password', 'nevado del ruiz');
  await tap('Sign in');
  expect(heading('Enrollment')).toBeOnTheScreen();
});

it("switches to the role that an alert's screen needs", async () => {
  const world = fakeWorld();
  const phone = await phoneOf(
    world,
    await world.given.person(['teacher', 'student']),
  );
  await phone.start();
  expect(screen.getByRole('radio', { name: 'Teacher' })).toBeChecked();

  await phone.does(() => phone.device.tapAlert('/enrollment'));
  expect(heading('Enrollment')).toBeOnTheScreen();
  await menu('Home');
  expect(screen.getByRole('radio', { name: 'Student' })).toBeChecked();
});

it('shows a back arrow unless the screen was chosen in the side menu', async () => {
  const world = fakeWorld();
  const phone = await phoneOf(world, await world.given.person(['student']));
  await phone.start('aulario://profile');
  expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull();
  await tap('Back');
  expect(heading('Home')).toBeOnTheScreen();

  await menu('Profile');
  expect(heading('Profile')).toBeOnTheScreen();
  expect(button('Menu')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('gives no applicant tab to someone with another role, and still opens their applications', async () => {
  const world = fakeWorld();
  const phone = await phoneOf(
    world,
    await world.given.person(['applicant', 'student', 'graduate']),
  );
  await phone.device.storage.setItem('aulario.role', 'applicant');
  await phone.start();
  expect(screen.getByRole('radio', { name: 'Student' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Applicant' })).toBeNull();

  await phone.does(() => phone.device.tapAlert('/my-applications'));
  expect(heading('My applications')).toBeOnTheScreen();
});

it.each([
  'aulario://rooms',
  'aulario://no/such/screen',
  'aulario://history/%E0%A4%A',
])('says that %s is not available to a student', async link => {
  const world = fakeWorld();
  const phone = await phoneOf(world, await world.given.person(['student']));
  await phone.start(link);
  expect(screen.getByText('This is not available to you')).toBeOnTheScreen();
  await tap('Go to Home');
  expect(heading('Home')).toBeOnTheScreen();
});

it('registers a push channel for as long as the sign-in lasts, and opens its links', async () => {
  const unregister = jest.fn();
  const channel = {
    register: jest.fn(async () => unregister),
    onMessage: () => () => {},
    onOpen: jest.fn(() => () => {}),
  };
  const world = fakeWorld();
  const phone = await phoneOf(
    world,
    await world.given.person(['student']),
    channel,
  );
  await phone.start();
  await phone.does(() => channel.onOpen.mock.calls[0][0]('/profile'));
  expect(heading('Profile')).toBeOnTheScreen();

  await tap('Sign out');
  expect(channel.register).toHaveBeenCalledTimes(1);
  expect(unregister).toHaveBeenCalledTimes(1);
});

it('shows a way back from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(screenTable.Devices, 'component').mockImplementation(() => {
    throw new Error('Broken');
  });
  const world = fakeWorld();
  const phone = await phoneOf(world, await world.given.person(['student']));
  await phone.start('aulario://profile/devices');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  await tap('Back');
  expect(heading('Home')).toBeOnTheScreen();
});

it('redraws no screen when the side menu opens', async () => {
  const drawHome = jest.spyOn(screenTable.Home, 'component');
  const world = fakeWorld();
  const phone = await phoneOf(world, await world.given.person(['student']));
  await phone.start();
  expect(drawHome).toHaveBeenCalled();

  drawHome.mockClear();
  await tap('Menu');
  expect(drawHome).not.toHaveBeenCalled();
});

it('leaves a covered screen alone, and reads its data again when it shows', async () => {
  const drawHome = jest.spyOn(screenTable.Home, 'component');
  const world = fakeWorld();
  const { student } = await givenTerm(world);
  const phone = await phoneOf(world, student);
  await phone.start();
  // The first link also stores the role in use.
  await tap('Enrollment');
  await tap('Back');
  let reads = 0;
  phone.interference = request => {
    reads += Number(request.path.startsWith('/me/schedule'));
  };

  drawHome.mockClear();
  await tap('Enrollment');
  await tap('Refresh');
  expect(drawHome).not.toHaveBeenCalled();
  expect(reads).toBe(0);

  await tap('Back');
  expect(reads).toBe(1);
});
