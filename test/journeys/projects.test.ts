import { daysFromToday } from '../server/given';
import { draftProject } from '../server/offices';
import { expect, test } from './support';

test('a project is drafted, returned, approved, amended and closed', async ({
  world,
  open,
}) => {
  const leader = await world.given.person(['teacher']);
  const member = await world.given.person(['student'], {
    fullName: 'Ana Peña',
  });
  const officer = await world.given.person(['research_officer']);
  await draftProject(leader, { title: 'A false start' });

  const phone = await open(leader);
  await phone.menu('Projects');
  await phone.tap(/^A false start/);
  await phone.tap('Delete draft');
  await phone.dialog().tap('Delete');
  await phone.sees('Nothing here yet');

  await phone.tap('New project');
  await phone.chip('Extension');
  await phone.fill('Title', 'Coding club');
  await phone.fill('Budget', '12.500.00');
  await phone.pickDate('First day', daysFromToday(-30));
  await phone.pickDate('Last day', daysFromToday(200));
  await phone.tap('Add a member');
  await phone.fill('Name and surname', 'pena');
  await phone.dialog().tap(/^Ana Peña/);
  await phone.tap('Save draft');
  await phone.sees(/^This can be read in more than one way/);
  await phone.fill('Budget', '12.500.000,50');
  await phone.sees('It will be saved as 12,500,000.50 COP');
  await phone.tap('Save draft');
  await phone.decide('Submit for approval');

  const office = await open(officer);
  await office.card('Pending approvals').tap(/^Projects/);
  await office.tap(/^Coding club/);
  await office.decide('Return', 'List the deliverables');

  await phone.follow('/inbox');
  await phone.tap(/Your project was returned/);
  await phone.sees('Returned: List the deliverables');
  for (const [title, days] of [
    ['Guides', -2],
    ['Final report', 90],
  ]) {
    await phone.tap('Add a deliverable');
    await phone.fill('What is due', title);
    await phone.pickDate('Due date', daysFromToday(days));
    await phone.tap('Save');
  }
  await phone.decide('Submit for approval');

  await office.page.reload();
  await office.menu('Projects');
  await office.tap(/^Coding club/);
  await office.decide('Approve');
  await office.tap('Change budget or dates');
  await office.fill('Budget', "$ 14'000.000");
  await office.fill('Reason', 'A fifth school');
  await office.tap('Save');
  await office.tap('History');
  await office.sees('12,500,000.50 → 14,000,000');
  await office.sees('A fifth school');

  await office.page.reload();
  await office.card('Extension budgets').sees('14,000,000 COP');
  await office.tap('1 Overdue');
  await office.tap(/^Guides.*2 days overdue/);
  await office.decide('Start project');
  await office.chip(/^Guides/);
  await office.sees('1 of 2 deliverables');

  const reader = await open(member, '/projects');
  await reader.tap(/^Coding club/);
  await reader.card('Deliverables').sees('Final report');
  await expect(reader.button(/^(Edit|Add|Change|Close project)/)).toHaveCount(
    0,
  );

  await office.tap('Close project');
  await office.dialog().sees('1 deliverable is still open');
  await office.dialog().tap('Close project');
  await office.card('Coding club').sees('Closed');
});
