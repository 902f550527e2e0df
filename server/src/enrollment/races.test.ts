import { sql } from 'kysely';
import { eventually, outcomeOf, sharedWorld } from '../../../test/server';
import {
  drop,
  enroll,
  givenOffer,
  monday,
  offerFor,
  studentsOf,
} from '../../../test/server/enrollment';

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

/** Holds a section's row until every call has started and is waiting, so that they truly overlap. */
async function overlapping(section, calls) {
  const outcomes = [];
  await world.owner.transaction().execute(async db => {
    await sql`select from sections where id = ${section.id} for update`.execute(
      db,
    );
    for (const call of calls) {
      outcomes.push(outcomeOf(call()));
      await eventually(async () => {
        const waiting = await world.anonymous.sql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        expect(waiting).toHaveLength(outcomes.length);
      });
    }
  });
  return Promise.all(outcomes);
}

it('refuses the second of two students who both saw the last seat free', async () => {
  const offer = await givenOffer(world, { A: {} }, { A: { capacity: 1 } });
  const calls = (await studentsOf(world, offer, 2)).map(
    student => () => enroll(student, offer.sections.A),
  );
  expect((await overlapping(offer.sections.A, calls)).sort()).toEqual([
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
    expect(await overlapping(sections.B, [enrolling, dropping])).toEqual([
      'ok',
      'needed_as_coreq',
    ]);
  });

  it('keeps neither when the drop is first', async () => {
    expect(await overlapping(sections.A, [dropping, enrolling])).toEqual([
      'ok',
      'missing_coreq',
    ]);
  });
});
