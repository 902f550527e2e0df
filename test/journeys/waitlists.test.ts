import {
  enroll,
  givenOffer,
  join,
  monday,
  studentsOf,
} from '../server/enrollment';
import { test } from './support';

test('a swap is refused, then made, and its seat goes to the first in line who can take it', async ({
  world,
  open,
}) => {
  const offer = await givenOffer(
    world,
    { A: {}, B: {} },
    {
      A: { capacity: 1, groupLabel: '1', ...monday(480, 600) },
      B: monday(540, 660),
    },
  );
  const { student, sections, plan, term } = offer;
  const group = (groupLabel, capacity) =>
    world.given.section(plan.courses.A, term, { groupLabel, capacity });
  await group('2', 0);
  await group('3', 5);
  const [busy, hopeful] = await studentsOf(world, offer, 2);
  await enroll(student, sections.A);
  await join(busy, sections.A);
  await enroll(busy, sections.B);

  const waiting = await open(hopeful, '/enrollment');
  const wanted = waiting.card('A · Group 1 ·');
  await wanted.sees('1 waiting');
  await wanted.tap('Join waitlist');
  await wanted.sees('2 waiting');
  await wanted.tap('Leave waitlist');
  await wanted.tap('Join waitlist');
  await wanted.sees(/^You are number 2 in line/);
  await waiting.menu('Home');
  await waiting.sees('Number 2 in line for A');

  const seated = await open(student, '/enrollment');
  await seated.card('A · Group 2 ·').tap('Swap');
  await seated.dialog().tap('Swap groups');
  await seated.dialog().sees('Section full');
  await seated.dialog().tap('Not now');
  await seated.card('A · Group 1 ·').sees('Enrolled');
  await seated.card('A · Group 3 ·').tap('Swap');
  await seated.dialog().sees(/^Others are waiting for your seat/);
  await seated.dialog().tap('Swap groups');
  await seated.card('A · Group 3 ·').sees('Enrolled');

  await waiting.menu('Inbox');
  await waiting.tap(/^You got a seat in A/);
  await wanted.sees('Enrolled');

  const skipped = await open(busy, '/inbox');
  await skipped.tap(/^We could not give you a seat in A/);
  const missed = skipped.card('A · Group 1 ·');
  await missed.sees(/^You are number 1 in line. Seats pass you by/);
  await missed.sees('Time clash with B: Mon 09:00–11:00');
});
