import { daysFromToday } from '../server/given';
import { remindAt } from '../server/offices';
import { expect, test } from './support';

/** The browser's stand-in for local alerts writes each schedule to the console. */
function watchAlerts({ page }) {
  let latest;
  page.on('console', message => {
    if (message.text().startsWith('Scheduled alerts')) {
      latest = message.args()[1];
    }
  });
  return () => latest?.jsonValue();
}

test('a case is registered, followed, handed over and closed', async ({
  world,
  open,
}) => {
  const officer = await world.given.person(['legal_officer']);
  const colleague = await world.given.person(['legal_officer'], {
    fullName: 'Mauricio Pinzón',
  });
  const phone = await open(officer, undefined, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const alerts = watchAlerts(phone);

  await phone.tap('New case or contract');
  await phone.fill('Title', 'Dismissal claim');
  await phone.fill('Parties', 'Zúñiga v. the University');
  await phone.pickDate('First due date', daysFromToday(-1));
  await phone.tap('Save');
  await phone.tap(/^Copy JUR-/);
  const reference = await phone.page.evaluate(() =>
    navigator.clipboard.readText(),
  );
  expect(reference).toMatch(/^JUR-\d{4}-00001$/);

  await phone.tap('History');
  await expect(phone.card(officer.fullName).area).toHaveCount(1);
  await phone.tap('Back');

  await phone.tap('Add a due date');
  await phone.fill('What is due', 'Hearing with Zúñiga');
  await phone.pickDate('Due date', daysFromToday(20));
  await phone.tap('Save');
  await expect
    .poll(async () => (await alerts())?.map(({ title }) => title))
    .toEqual([
      'Legal matter: deadline in 7 days',
      'Legal matter: deadline tomorrow',
      'Legal matter: deadline today',
    ]);
  await phone.tap('Add a note');
  await phone.fill('Note', 'Reply filed');
  await phone.tap('Save');
  await phone.decide('Start work');
  const stored = await phone.page.evaluate(() => ({ ...localStorage }));
  expect(JSON.stringify([stored, await alerts()])).not.toMatch(
    /Dismissal|Zúñiga|Reply filed/,
  );

  await phone.tap('Back');
  await phone.menu('Agenda');
  await phone.sees('Later');
  await phone.chip('Overdue · 1');
  await phone.doesNotSee('Hearing with Zúñiga');
  await phone.tap(/Was due yesterday/);
  await phone.chip(/^Due date/);
  await phone.sees(/^Met · /);

  await phone.tap('Edit or reassign');
  await phone.pick('Owner', 'Mauricio');
  await phone.tap('Save');
  await phone.sees('Owner: Mauricio Pinzón');
  await expect.poll(alerts).toEqual([]);

  await remindAt(world, `${daysFromToday(19)} 09:00 America/Bogota`);
  const other = await open(colleague, '/inbox');
  await other.tap(/Legal matter: deadline tomorrow/);
  await other.card('Notes').sees('Reply filed');
  await other.tap('Close matter');
  await other.dialog().sees('1 due date is not met');
  await other.dialog().tap('Close matter');
  await other.sees('Reopen');
  await other.follow('/legal-cases');
  await other.fill('Reference, title or party', 'zuniga');
  await other.card(reference).sees('Closed');
  await other.chip('Contracts');
  await other.sees('No matches');
});
