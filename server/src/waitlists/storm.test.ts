import { sql } from 'kysely';
import { sendOverHttp } from '../../../dev/apiClient';
import { spawnServer } from '../../../dev/serverProcess';
import { sharedWorld } from '../../../test/server';
import {
  change,
  drop,
  enroll,
  givenOffer,
  join,
  monday,
  studentsOf,
} from '../../../test/server/enrollment';
import { DAMAGE, stormMove, WATCH_THE_LINES } from '../../../test/server/storm';
import { checkedApi } from '../../../test/server/world';

const SEED = process.env.STORM_SEED ?? 'registration day';
const PHONES = 12;
const MOVES_EACH = 60;

const RULES = [
  'already_dropped',
  'already_enrolled',
  'already_seated',
  'capacity_below_enrolled',
  'clash',
  'full',
  'inactive_student',
  'missing_coreq',
  'needed_as_coreq',
  'seat_available',
];

let servers;
// Before the world's own, which drops the database.
afterAll(() => Promise.all(servers.map(server => server.stop())));
const world = sharedWorld();
beforeAll(async () => {
  const settings = { ...world.settings, PROCESSES: 1 };
  servers = [await spawnServer(settings), await spawnServer(settings)];
}, 120_000);

const via = (person, luck) => ({
  ...person,
  api: checkedApi(
    sendOverHttp(servers[Math.floor(luck * 2)].url, person.tokens.accessToken),
  ),
});

/** Two small groups of each course, some of them at the same hours. */
async function givenScarceSeats() {
  const offer = await givenOffer(
    world,
    { THEORY: {}, LAB: { co: ['THEORY'] }, ART: {}, LAW: {} },
    {
      THEORY: { capacity: 4, ...monday(420, 540) },
      LAB: { capacity: 2, ...monday(540, 660) },
      ART: { capacity: 2, ...monday(480, 600) },
      LAW: { capacity: 1, ...monday(660, 780) },
    },
  );
  for (const [index, course] of Object.values(offer.plan.courses).entries()) {
    const start = 720 + index * 90;
    await world.given.section(course, offer.term, {
      capacity: 2,
      ...monday(start, start + 120),
    });
  }
  // A line too long to be locked student by student. They are away, so it stays that long.
  const seat = await enroll(offer.student, offer.sections.LAW);
  for (const student of await studentsOf(world, offer, 40)) {
    await join(student, offer.sections.LAW);
    await change(world, 'studentRecords', student.record, {
      status: 'on_leave',
    });
  }
  await drop(offer.student, seat);
  return offer;
}

it('a storm over two API processes breaks no rule, and ends in no fault', async () => {
  const offer = await givenScarceSeats();
  const campus = {
    via,
    term: offer.term,
    director: offer.program.director,
    registrar: via(await world.given.person(['registrar']), 0),
    students: await studentsOf(world, offer, 24),
  };
  await sql.raw(WATCH_THE_LINES).execute(world.owner);

  const outcomes = new Set<string>();
  await Promise.all(
    Array.from({ length: PHONES }, async (_none, phone) => {
      for (let move = 0; move < MOVES_EACH; move++) {
        outcomes.add(await stormMove(campus, SEED, phone, move));
      }
    }),
  );

  // A deadlock would be answered as the server's fault.
  expect(
    [...outcomes].filter(
      each => !['ok', ...RULES].includes(each.split(' ')[1]),
    ),
  ).toEqual([]);
  expect((await sql.raw(DAMAGE).execute(world.owner)).rows).toEqual([]);

  const notices = await world.owner
    .selectFrom('notifications')
    .select('kind')
    .distinct()
    .execute();
  expect([...outcomes, ...notices.map(({ kind }) => kind)]).toEqual(
    expect.arrayContaining([
      ...['enroll', 'batch', 'drop', 'swap', 'join', 'resize', 'away'].map(
        move => `${move} ok`,
      ),
      'push full',
      'waitlist_seated',
      'waitlist_passed_over',
    ]),
  );
}, 180_000);
