import { expect, test } from './support';
import { loseNextReply } from './support/network';

test('a work plan of 50 hours is refused, and one of 40 is returned, revised and approved', async ({
  world: { given },
  open,
}) => {
  const program = await given.program({ name: 'Physics' });
  const teacher = await given.person(['teacher'], { fullName: 'Ana Uribe' });
  await given.section(
    (await given.plan(program)).courses.A,
    await given.term(),
    {
      teacherId: teacher.id,
      slots: [{ weekday: 1, startMin: 480, endMin: 720 }],
    },
  );

  const registry = await open(await given.person(['registrar']));
  await registry.menu('Work plans');
  await registry.sees(/^1 teacher has no home program/);
  await registry.card('Ana Uribe').tap('Set a program');
  await registry.card('Home program').tap(/^Set a program/);
  await registry.dialog().chip(/^Physics/);
  await registry.sees('Home program saved');

  const office = await open(program.director);
  await office.menu('Work plans');
  await office.chip('Not filed · 1');
  await office.card('Ana Uribe').sees(teacher.email);
  await office.doesNotSee(/has no home program/);

  const phone = await open(teacher);
  await phone.card('My work plan').tap(/Not filed/);
  await phone.tap('Write my plan');
  await phone.sees('4 h of class a week, in 1 section');
  await phone.fill('Teaching', '20');
  await phone.fill('Research', '15');
  await phone.fill('Extension', '10');
  await phone.fill('Administration', '5');
  await phone.sees('50 of 48 hours a week');
  await phone.tap('Submit');
  await phone.sees('A work plan must total 1–48 hours a week');

  await phone.fill('Extension', '0');
  await loseNextReply(phone.page, '**/work-plans/*/submit');
  await phone.tap('Submit');
  await phone.sees(/cannot be reached/);
  await phone.tap('Submit');
  await phone.card('Ana Uribe').sees('Submitted');

  await office.menu('Pending approvals');
  await office.tap(/Ana Uribe/);
  await office.sees('40 of 48 hours a week');
  await office.tap('Return');
  await office.dialog().fill('Comment', 'Add your committee hours');
  await office.dialog().tap('Return');
  await office.card('Ana Uribe').sees('Returned');

  const later = await open(teacher);
  await later.card('My work plan').tap(/Add your committee hours/);
  await later.tap('Edit hours');
  await later.fill('Administration', '8');
  await later.tap('Save');
  await later.card('Ana Uribe').sees('43 of 48 hours a week');
  await later.tap('Submit');
  await later.dialog().tap('Submit');
  await later.card('Ana Uribe').sees('Submitted');
  await later.menu('Home');
  await later.sees('Quick actions');
  await expect(later.card('My work plan').area).toHaveCount(0);

  const review = await open(program.director, '/program-work-plans');
  await review.tap(/Ana Uribe/);
  await review.tap('Approve');
  await review.dialog().tap('Approve');
  await review.card('Ana Uribe').sees('Approved');
});
