import { screen, within } from '@testing-library/react-native';
import { CACHE_KEY } from '../../src/services/queryCache';
import { fakeWorld } from '../fake/fakeWorld';
import { givenGradeBook, givenTerm } from '../fake/givenTerm';
import { button, menu, phoneOf, settle, tap, type } from './startApp';

const BLOCKED = 'Missing prerequisite: A';
const replying = (status, text) => async () => ({ status, text });
const silence = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
const noRoute = () => Promise.reject(new TypeError('Network request failed'));

async function studentWhoSawTheOffer() {
  const world = fakeWorld();
  const phone = await phoneOf(world, (await givenTerm(world)).student);
  await phone.start('aulario://enrollment');
  expect(screen.getByText(BLOCKED)).toBeOnTheScreen();
  return phone;
}

describe('offline', () => {
  it('starts cold from what was stored, read-only, until the network returns', async () => {
    const phone = await studentWhoSawTheOffer();
    const enroll = () =>
      within(screen.getByLabelText(/^A,/)).getByRole('button', {
        name: 'Enroll',
      });
    phone.interference = noRoute;
    await phone.does(() => phone.device.setOnline(false));
    await phone.start('aulario://enrollment');

    expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
    expect(enroll()).toBeDisabled();

    phone.interference = undefined;
    await phone.does(() => phone.device.setOnline(true));
    expect(screen.queryByText(/last updated/)).toBeNull();
    await tap(enroll());
    expect(
      within(screen.getByLabelText(/^A,/)).getByText('Enrolled'),
    ).toBeOnTheScreen();
  });

  it('signing out leaves nothing of the person on the phone', async () => {
    const phone = await studentWhoSawTheOffer();
    const stored = () => [...phone.device.stored.values()].join();
    expect(stored()).toContain('Ana Ruiz');
    phone.interference = noRoute;
    await phone.does(() => phone.device.setOnline(false));
    await menu('Sign out');

    expect(button('Send me a code')).toBeDisabled();
    expect(stored()).not.toMatch(/Ana Ruiz|courseName/);
    expect(await phone.device.keystore.read()).toBeNull();
    expect(phone.device.alerts.clear).toHaveBeenCalled();
  });

  it('ignores what another release stored', async () => {
    const phone = await studentWhoSawTheOffer();
    const { stored, setOnline } = phone.device;
    await phone.does(() => setOnline(false));
    stored.set(
      CACHE_KEY,
      JSON.stringify({ ...JSON.parse(stored.get(CACHE_KEY)), buster: '0.0.0' }),
    );
    await phone.start();
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});

it.each([
  ['an unreachable server', noRoute],
  ['a 500', replying(500, 'Internal Server Error')],
  ['a Wi-Fi login page', replying(200, '<html>Welcome to campus Wi-Fi</html>')],
  ["a portal's JSON", replying(200, '{"captive":true}')],
])(
  'keeps showing stored data through %s, and after a restart',
  async (_what, interference) => {
    const phone = await studentWhoSawTheOffer();
    phone.interference = interference;
    await tap('Refresh');
    await phone.start('aulario://enrollment');

    expect(
      screen.getByText(/^No answer from the server · last updated/),
    ).toBeOnTheScreen();
    expect(screen.getByText(BLOCKED)).toBeOnTheScreen();
  },
);

describe('a grade book', () => {
  async function teacherPhone() {
    const world = fakeWorld();
    const { teacher, sectionId } = await givenGradeBook(world, { Exam: 100 });
    const phone = await phoneOf(world, teacher);
    await phone.start();
    return {
      phone,
      openBook: () =>
        phone.does(() =>
          phone.device.openLink(`aulario://grade-books/${sectionId}`),
        ),
      savedScores: async () =>
        Object.values(
          (await teacher.api.grades.getGradeBook({ params: { id: sectionId } }))
            .roster[0].scores,
        ),
    };
  }

  it('that loads slowly shows progress, then a failure with a retry', async () => {
    const { phone, openBook } = await teacherPhone();
    phone.interference = silence;
    await openBook();
    await settle(5000);
    expect(
      screen.getByText('The connection is slow. Still trying…'),
    ).toBeOnTheScreen();
    await settle(15_000);
    expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();

    phone.interference = undefined;
    await tap('Try again');
    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });

  it.each([
    ['The server took too long to answer. Try again', silence],
    ['The server had a problem. Try again', replying(502, 'Bad Gateway')],
    [
      'The server cannot be reached. Check your connection and try again',
      noRoute,
    ],
  ])('keeps what was typed after "%s"', async (message, interference) => {
    const { phone, openBook, savedScores } = await teacherPhone();
    await openBook();
    await type('Score of Ana Ruiz', '3,5');
    phone.interference = interference;
    await tap('Save draft');
    await settle(20_000);
    expect(screen.getByText(message)).toBeOnTheScreen();

    phone.interference = undefined;
    await tap(/^(Save draft|Try again)$/);
    expect(await savedScores()).toEqual([3.5]);
  });
});
