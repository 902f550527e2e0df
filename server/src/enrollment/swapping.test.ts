import { outcomeOf, sharedWorld } from '../../../test/server';
import {
  change,
  drop,
  enroll,
  givenOffer,
  monday,
  seatsOf,
  studentsOf,
  swap,
} from '../../../test/server/enrollment';

const world = sharedWorld();
let offer, student, sections, seat;
const otherGroup = fields =>
  world.given.section(offer.plan.courses.A, offer.term, fields);

beforeEach(async () => {
  offer = await givenOffer(
    world,
    { A: {}, B: { co: ['A'] }, C: {} },
    { A: monday(480, 600), B: monday(840, 960) },
  );
  ({ student, sections } = offer);
  seat = await enroll(student, sections.A);
  await enroll(student, sections.B);
});

it('moves a needed corequisite to a group that overlaps the old one, and is safe to repeat', async () => {
  const wanted = await otherGroup({ capacity: 1, ...monday(540, 660) });
  const moved = await swap(student, seat, wanted);

  expect(moved).toMatchObject({ sectionId: wanted.id, status: 'active' });
  expect(await swap(student, seat, wanted)).toEqual(moved);
  expect(await seatsOf(student)).toEqual([wanted.id, sections.B.id]);
});

it.each([
  ['full', () => otherGroup({ capacity: 0 })],
  ['clash', () => otherGroup(monday(900, 1020))],
  ['needed_as_coreq', () => sections.C],
  [
    'different_terms',
    async () =>
      world.given.section(offer.plan.courses.A, await world.given.term()),
  ],
  [
    'enrollment_closed',
    async () => {
      await change(world, 'terms', offer.term, { enrollOpen: false });
      return otherGroup({});
    },
  ],
])('leaves the old seat when refused with %s', async (code, wanted) => {
  expect(await outcomeOf(swap(student, seat, await wanted()))).toBe(code);
  expect(await seatsOf(student)).toEqual([sections.A.id, sections.B.id]);
});

it("cannot swap a dropped seat, or someone else's", async () => {
  const [classmate] = await studentsOf(world, offer, 1);
  const given = await drop(classmate, await enroll(classmate, sections.A));

  expect(await outcomeOf(swap(classmate, given, sections.C))).toBe(
    'already_dropped',
  );
  expect(await outcomeOf(swap(classmate, seat, sections.C))).toBe('not_found');
});

it('gives one new seat for two swaps of the same seat at once', async () => {
  const wanted = [await otherGroup({}), sections.C];
  for (const each of await studentsOf(world, offer, 10)) {
    const held = await enroll(each, sections.A);
    const outcomes = await Promise.all(
      wanted.map(section => outcomeOf(swap(each, held, section))),
    );
    expect(outcomes.sort()).toEqual(['already_dropped', 'ok']);
  }
});
