import { outcomeOf, sharedWorld } from '../../../test/server';
import {
  drop,
  enroll,
  givenOffer,
  monday,
  offerFor,
  studentsOf,
} from '../../../test/server/enrollment';
import { overlapping } from '../../../test/server/overlapping';

// Calls that are in flight together run on separate connections of the server's pool.
const world = sharedWorld();

const race = calls => Promise.all(calls.map(outcomeOf));

it('gives one seat to one of 200 students', async () => {
  const offer = await givenOffer(world, { A: {} }, { A: { capacity: 1 } });
  const students = await studentsOf(world, offer, 200);
  const outcomes = await race(
    students.map(student => enroll(student, offer.sections.A)),
  );

  expect(outcomes.sort()).toEqual([...Array(199).fill('full'), 'ok']);
  expect(await offerFor(offer.student, offer.term)).toMatchObject([
    { enrolled: 1 },
  ]);
  expect(
    await offer.program.director.sql('select from enrollments'),
  ).toHaveLength(1);
});

it('gives a student one of two clashing sections that they ask for at once', async () => {
  const offer = await givenOffer(
    world,
    { A: {}, B: {} },
    { A: monday(480, 600), B: monday(540, 660) },
  );
  for (const student of await studentsOf(world, offer, 30)) {
    const outcomes = await race([
      enroll(student, offer.sections.A),
      enroll(student, offer.sections.B),
    ]);
    expect(outcomes.sort()).toEqual(['clash', 'ok']);
  }
});

it('refuses the second of two students who both saw the last seat free', async () => {
  const offer = await givenOffer(world, { A: {} }, { A: { capacity: 1 } });
  const calls = (await studentsOf(world, offer, 2)).map(
    student => () => enroll(student, offer.sections.A),
  );
  expect((await overlapping(world, offer.sections.A, calls)).sort()).toEqual([
    'full',
    'ok',
  ]);
});

describe('enrolling against dropping its corequisite', () => {
  let sections, enrolling, dropping;
  beforeEach(async () => {
    const offer = await givenOffer(world, { A: {}, B: { co: ['A'] } });
    const seat = await enroll(offer.student, offer.sections.A);
    sections = offer.sections;
    enrolling = () => enroll(offer.student, sections.B);
    dropping = () => drop(offer.student, seat);
  });

  it('keeps both when the enrolling is first', async () => {
    expect(await overlapping(world, sections.B, [enrolling, dropping])).toEqual(
      ['ok', 'needed_as_coreq'],
    );
  });

  it('keeps neither when the drop is first', async () => {
    expect(await overlapping(world, sections.A, [dropping, enrolling])).toEqual(
      ['ok', 'missing_coreq'],
    );
  });
});
