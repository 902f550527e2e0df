import { givenOffer, studentsOf } from '../server/enrollment';
import { daysFromToday } from '../server/given';
import { expect, test } from './support';

test('the registrar sets turns, a credit limit and a hold, and students meet each', async ({
  world,
  open,
}) => {
  const offer = await givenOffer(world, { A: {}, B: {}, OLD: {} });
  const { student, plan, term } = offer;
  await world.given.result(student, plan.courses.OLD, term, 4.5);
  const [newcomer] = await studentsOf(world, offer, 2);

  const office = await open(
    await world.given.person(['registrar']),
    `/terms/${term.id}`,
  );
  await office.sees('No credit limit');
  await office.tap('Set up');
  await office.fill('Credit limit', '5');
  await office.chip('Average');
  await office.tap('Add a turn');
  const [first, second] = ['Turn 1', 'Turn 2'].map(office.card);
  await first.pickDate('Starts on', daysFromToday(-2));
  await office.tap('Add a turn');
  await second.pickDate('Starts on', daysFromToday(3));
  await office.tap('Save');
  await first.sees('It must be higher than that of the next turn');
  await first.fill('Minimum average', '4,2');
  await first.sees('1 student');
  await second.sees('2 students');
  await office.tap('Save');
  await office.sees(/^Average of 4.20 or more/);

  const early = await open(newcomer);
  await early.sees(/ · 10:00$/);
  await early.tap(/^Your turn to enroll/);
  await early.card(/^A,/).tap('Enroll');
  await expect(early.card(/^A,/).area.getByRole('alert')).toContainText(
    /Your turn to enroll begins on .* at 10:00/,
  );

  const phone = await open(student, '/enrollment');
  await phone.card(/^A,/).tap('Enroll');
  await phone.sees('3 of 5 credits');
  await phone.sees('B would take you to 6 credits, and the limit is 5');

  await office.follow(`/students/${student.record.id}`);
  await office.tap('Enrollment holds');
  await office.tap('Place a hold');
  await office.dialog().fill('Reason', 'Library fine');
  await office.dialog().tap('Place a hold');
  await office.sees('Hold placed');
  await phone.tap('Refresh');
  await phone.sees('Your enrollment is on hold: Library fine');
  await phone.menu('Home');
  await phone.card(/^Your enrollment is on hold/).sees('Library fine');

  await office.follow('/holds');
  await office.fill('Name, code or reason', 'tuition');
  await office.sees('No matches');
  await office.fill('Name, code or reason', 'library');
  await office.tap('Lift the hold');
  await office.dialog().tap('Lift the hold');
  await office.sees('Hold lifted');
  await phone.menu('Inbox');
  await phone.tap(/^A hold on your enrollment was lifted/);
  await phone.sees('3 of 5 credits');
  await phone.doesNotSee('Your enrollment is on hold: Library fine');
});
