import { outcomeOf, sharedWorld } from '../../../test/server';
import {
  drop,
  editSection,
  enroll,
  enrollAll,
  givenOffer,
  grantExtraSeat,
  join,
  leave,
  monday,
  offerFor,
  studentsOf,
  swap,
} from '../../../test/server/enrollment';
import { historyOf, inboxOf, noticeTitles } from '../../../test/server/feeds';
import { overlapping } from '../../../test/server/overlapping';

const world = sharedWorld();
let offer, A, seat, first, second, third, director, registrar;

beforeEach(async () => {
  offer = await givenOffer(
    world,
    { A: {}, B: {} },
    { A: { capacity: 1, ...monday(480, 600) }, B: monday(540, 660) },
  );
  ({ A } = offer.sections);
  ({ director } = offer.program);
  registrar = await world.given.person(['registrar']);
  seat = await enroll(offer.student, A);
  [first, second, third] = await studentsOf(world, offer, 3);
  await join(first, A);
  await join(second, A);
});

/** Each student's place in line, or `seated`. */
const places = (students = [first, second]) =>
  Promise.all(
    students.map(async student => {
      const [section] = await offerFor(student, offer.term);
      return section.waitlistPlace ?? (section.enrollment && 'seated');
    }),
  );

const sendOnLeave = ({ record }) =>
  registrar.api.progress.changeStatus({
    params: { id: record.id },
    body: { status: 'on_leave', reason: 'Travel' },
  });

it('keeps a place when asked again, and sends whoever comes back to the end', async () => {
  expect(await join(first, A)).toEqual({ sectionId: A.id, place: 1 });
  await leave(first, A);
  expect(await places()).toEqual([null, 1]);
  await join(first, A);
  expect(await places()).toEqual([2, 1]);
  expect((await offerFor(third, offer.term))[0].waiting).toBe(2);
});

it('takes only those whom nothing else blocks', async () => {
  expect(await outcomeOf(join(third, offer.sections.B))).toBe('seat_available');
  await enroll(third, offer.sections.B);
  expect(await outcomeOf(join(third, A))).toBe('clash');
  expect(await outcomeOf(join(offer.student, A))).toBe('already_seated');
  expect(await outcomeOf(leave(offer.student, A))).toBe('already_seated');
});

it.each([
  ['a drop', () => drop(offer.student, seat)],
  ["the registrar's drop", () => drop(registrar, seat, { reason: 'Asked' })],
  ['a swap', () => swap(offer.student, seat, offer.sections.B)],
  ['more capacity', () => editSection(director, A, { capacity: 2 })],
  ['a leave of absence', () => sendOnLeave(offer.student)],
])('gives a seat freed by %s to the first in line', async (_how, free) => {
  await free();
  expect(await places()).toEqual(['seated', 1]);
  expect(await outcomeOf(enroll(third, A))).toBe('full');
  expect(await noticeTitles(first)).toEqual(['You got a seat in A']);
  expect(await noticeTitles(second)).toEqual([]);
  expect((await historyOf(registrar, first.record))[0].changes).toMatchObject([
    { old: 'waiting', new: 'active' },
  ]);
});

it('tells someone passed over why, once, and keeps their place', async () => {
  const clashing = await enroll(first, offer.sections.B);
  await drop(offer.student, seat);
  await editSection(director, A, { capacity: 2 });

  expect(await places()).toEqual([1, 'seated']);
  expect(await inboxOf(first)).toMatchObject([
    { body: expect.stringContaining('Time clash with B: Mon 09:00–11:00') },
  ]);
  await swap(first, clashing, A);
  expect(await places()).toEqual(['seated', 'seated']);
});

it('checks the line against times that change together with the capacity', async () => {
  await editSection(director, offer.sections.B, monday(840, 960));
  await enroll(first, offer.sections.B);
  await editSection(director, A, { capacity: 2, ...monday(900, 1020) });
  expect(await places()).toEqual([1, 'seated']);
});

it('lets an extra seat go ahead of the line', async () => {
  await grantExtraSeat(world, second, A);
  expect(await places()).toEqual([1, 'seated']);
});

it.each([
  [
    'enrollment closes',
    () =>
      registrar.api.registry.updateTerm({
        params: { id: A.termId },
        body: { enrollOpen: false },
      }),
  ],
  [
    'the section closes',
    () => director.api.offer.closeSection({ params: { id: A.id } }),
  ],
  [
    'the section is cancelled',
    () =>
      director.api.offer.cancelSection({
        params: { id: A.id },
        body: { reason: 'No teacher' },
      }),
  ],
])('ends when %s', async (_when, end) => {
  await end();
  await drop(registrar, seat, { reason: 'Asked' });
  expect(await noticeTitles(first)).toEqual(['The waitlist for A has ended']);
  expect(await first.sql('select from waitlist_entries')).toEqual([]);
  expect(
    await director.sql('select waiting from sections where id = $1', [A.id]),
  ).toEqual([{ waiting: 0 }]);
});

describe('while a seat is being freed', () => {
  it('its heir asks for it without a deadlock, and a passer-by in vain', async () => {
    expect(
      await overlapping(world, A, [
        () => drop(offer.student, seat),
        () => enrollAll(first, [A]),
        () => enrollAll(third, [A]),
      ]),
    ).toEqual(['ok', 'ok', 'full']);
  });

  it('a seat taken just before a leave of absence is given up too', async () => {
    const { B } = offer.sections;
    expect(
      await overlapping(world, B, [
        () => enroll(third, B),
        () => sendOnLeave(third),
      ]),
    ).toEqual(['ok', 'ok']);
    expect((await offerFor(third, offer.term))[1].enrolled).toBe(0);
  });
});

describe('in SQL', () => {
  it('a student can read their own entry, and only its director and the registrar the line', async () => {
    const outsider = await world.given.person(['teacher', 'director']);
    const counts = [];
    for (const { sql } of [first, third, outsider, director, registrar]) {
      const rows = await sql(
        'select ticket from waitlist_entries where section_id = $1',
        [A.id],
      );
      counts.push(rows.length);
    }
    expect(counts).toEqual([1, 0, 0, 2, 2]);
  });

  it('nobody can write the line, or join it for another', async () => {
    for (const { sql } of [third, director, registrar]) {
      for (const statement of [
        'delete from waitlist_entries',
        'update waitlist_entries set ticket = default',
        'insert into waitlist_entries default values',
      ]) {
        await expect(sql(statement)).rejects.toThrow('permission denied');
      }
      await expect(
        sql('select app.join_waitlist($1, $2)', [A.id, first.record.id]),
      ).rejects.toThrow(/forbidden|not_found/);
    }
  });
});
