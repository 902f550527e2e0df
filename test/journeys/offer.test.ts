import { daysFromToday } from '../server/given';
import { at, givenOffer } from '../server/offer';
import { expect, test } from './support';

test('a room clash shows as it arises and blocks publishing, until the director picks a free room', async ({
  world,
  open,
}) => {
  const { director, published, room, teacher } = await givenOffer(world);
  await world.given.room({ name: 'Workshop' });
  await published('A', { roomId: room.id, slots: [at(2, 10, 12)] });
  const clash = `Room clash: ${room.name} is taken by A, group 1: Tue 10:00–12:00`;

  const phone = await open(director);
  await phone.menu('Academic offer');
  await phone.tap('New section');
  await phone.pick('Course', 'B');
  await phone.fill('Capacity', '30');
  await phone.tap('Add a time');
  await phone.fill('Starts', '25');
  await phone.tap('Save draft');
  await phone.sees('Choose at least one day');
  await phone.sees('Enter a time, such as 8:00 or 2:30 pm');
  await phone.chip('Tue');
  await phone.pick('Starts', '11:00');
  await phone.fill('Ends', '1 pm');
  await phone.pick('Room', room.name);
  await phone.sees(clash);
  await phone.pick('Teacher', teacher.fullName);
  await phone.tap('Save draft');

  const card = phone.card('B · Group 1');
  await card.sees('Tue 11:00–13:00');
  await card.sees(clash);
  await card.tap('Publish');
  await phone.dialog().tap('Publish');
  await phone.dialog().sees(clash);
  await phone.dialog().tap('Not now');
  await card.sees('Draft');

  await card.tap('Edit');
  await phone.tap(`Room: ${room.name}`);
  const rooms = phone.dialog().area.getByRole('radio');
  await expect(rooms).toHaveText([
    /^Workshop.*Free$/,
    /A, group 1: Tue 10:00–12:00/,
  ]);
  await rooms.first().click();
  await phone.doesNotSee(clash);
  await phone.tap('Save');
  await card.tap('Publish');
  await phone.dialog().tap('Publish');
  await card.sees('Published');
});

test("a director copies last term's offer, publishes what is clear, then moves, closes and cancels a section", async ({
  world,
  open,
}) => {
  const { director, published, draft, list, studentIn, room, teacher } =
    await givenOffer(world);
  await world.given.room({ name: 'Lab' });
  const last = await world.given.term({
    name: '2026-2',
    start: daysFromToday(-200),
    end: daysFromToday(-80),
    enrollOpen: false,
  });
  await published('A', {
    termId: last.id,
    roomId: room.id,
    slots: [at(1, 8, 10)],
  });
  await published('B', {
    termId: last.id,
    slots: [at(2, 8, 10), at(3, 14, 16)],
  });
  await published('C', { termId: last.id });
  await draft('A', {
    groupLabel: 'Night',
    roomId: room.id,
    slots: [at(1, 9, 11)],
  });

  const phone = await open(director, '/offer');
  const decide = async (action, confirmation = action) => {
    await phone.tap(action);
    await phone.dialog().tap(confirmation);
  };
  await decide('Copy 2026-2', 'Copy as drafts');
  await phone.sees('2 drafts have no clashes');
  await decide('Publish them', 'Publish');
  await phone.sees('Published · 2');

  await phone.menu('Home');
  await phone.tap(/^2\s*With clashes/);
  await phone.sees('A · Group Night');
  await phone.doesNotSee('B · Group 1');
  await phone.tap(/A · Group Night/);
  await decide('Delete draft');
  await phone.sees('1 draft has no clashes');

  const student = await studentIn(...(await list({ show: 'published' })));
  await phone.chip('All');
  await phone.tap(/B · Group 1/);
  await phone.tap('Edit');
  await phone.tap('Remove Time 1');
  await phone.chip('Fri');
  await phone.tap('Another room or dates');
  await phone.pick('Room for this time', 'Lab');
  await phone.tap('Add a co-teacher');
  await phone.dialog().chip(new RegExp(teacher.fullName));
  await phone.fill('Capacity', '0');
  await phone.tap('Save');
  await phone.sees('The capacity cannot be below the number enrolled, 1');
  await phone.fill('Capacity', '25');
  await phone.tap('Save');
  for (const fact of [
    '1 of 25 seats taken',
    'Wed, Fri 14:00–16:00',
    'Lab',
    teacher.fullName,
  ]) {
    await phone.sees(fact);
  }

  await decide('Close section');
  await phone.sees('Closed');
  await decide('Reopen');
  await phone.sees('Published');
  await phone.tap('Cancel section');
  await phone.dialog().fill('Reason', 'The lab is being rebuilt');
  await phone.dialog().tap('Cancel section');
  await phone
    .card('Left without a corequisite')
    .sees(`${student.fullName} · C`);

  await phone.tap('History');
  await phone.sees(/Published → Cancelled/);
  await phone.sees(
    /Tue 08:00–10:00 · Wed 14:00–16:00 → Wed, Fri 14:00–16:00 \(Lab\)/,
  );
});
