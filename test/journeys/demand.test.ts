import {
  enroll,
  givenOffer,
  join,
  seatsOf,
  studentsOf,
} from '../server/enrollment';
import { savePlan } from '../server/planner';
import { expect, test } from './support';

test('a director meets the demand with more seats and another group', async ({
  world,
  open,
}) => {
  const room = await world.given.room({ name: 'Lab 6', capacity: 2 });
  const offer = await givenOffer(
    world,
    { ALG: { name: 'Algebra' }, PHY: { name: 'Physics' } },
    { PHY: { capacity: 1, groupLabel: '1', roomId: room.id } },
  );
  const { program, term, sections, student } = offer;
  const [waiting, planning] = await studentsOf(world, offer, 2);
  await enroll(student, sections.PHY);
  await join(waiting, sections.PHY);
  await savePlan(planning, term, ['PHY']);

  const phone = await open(program.director);
  await phone.menu('Demand');
  const physics = phone.card('Physics');
  await physics.sees('2 seats short');
  await expect(phone.card(/Semester 1$/).area).toContainText([
    'Physics',
    'Algebra',
  ]);

  await physics.tap('Add seats');
  await phone.fill('Seats in all', '3');
  await phone.dialog().tap('Add seats');
  await phone.dialog().sees(/Lab 6/);
  await phone.fill('Seats in all', '2');
  await phone.dialog().tap('Add seats');
  await physics.sees('1 seat short');
  expect(await seatsOf(waiting)).toEqual([sections.PHY.id]);

  await physics.tap('Open another group');
  await expect(phone.button('Course: Physics')).toBeVisible();
  await phone.fill('Capacity', '10');
  await phone.tap('Save draft');
  await physics.card('Group 2').tap('Review');
  await phone.decide('Publish');
  await phone.tap('Back');
  await physics.sees('9 seats spare');
});
