import { daysFromToday } from '../server/given';
import { givenPlanWithElectives } from '../server/progress';
import { expect, test } from './support';

async function givenAna(world) {
  const { given } = world;
  const program = await given.program({ name: 'Systems' });
  const past = await given.term({
    name: 'Spring',
    start: daysFromToday(-200),
    end: daysFromToday(-80),
  });
  const term = await given.term({ name: 'Autumn' });
  const plan = await given.plan(program, {
    OLD: { name: 'Calculus', credits: 4 },
    LOGIC: { name: 'Logic' },
    ETHICS: { name: 'Ethics' },
  });
  await givenPlanWithElectives(
    world,
    program,
    {
      NEW: { name: 'Calculus' },
      LOGIC: { name: 'Logic' },
      ETHICS: { name: 'Ethics' },
      INT: { name: 'Integrals', semester: 2, pre: ['NEW'] },
      SIG: { name: 'Signals', semester: 3, pre: ['INT'] },
      ART: { name: 'Drawing' },
    },
    { Humanities: { needs: 3, of: ['ART'] } },
    2,
  );
  const ana = await given.student(plan, past, { fullName: 'Ana Ruiz' });
  await given.result(ana, plan.courses.OLD, past, 4);
  await given.enrollment(ana, await given.section(plan.courses.ETHICS, term));
  return { ana, registrar: await given.person(['registrar']) };
}

test('the registrar moves a student to a new plan, and she reads her map', async ({
  world,
  open,
}) => {
  const { ana, registrar } = await givenAna(world);
  const office = await open(registrar, `/students/${ana.record.id}`);
  await office.tap('Change of plan');
  await office.card('Lost').sees('4 credits');
  await office.card('Lost').tap(/^Calculus/);
  await office.sees('Calculus (OLD)');
  await office.pick('Counts as', 'Calculus (NEW)');
  await office.tap('Save');
  await office.card('Kept').sees('Calculus · NEW · 3 credits');
  await office.doesNotSee('Lost');
  await office.tap('Move to version 2');
  await office.dialog().fill('Reason', 'She asked for it');
  await office.dialog().tap('Move');
  await office.sees('3 / 18');

  const phone = await open(ana);
  await phone.menu('Degree progress');
  await phone.sees('3 of 18 credits');
  await phone.tap('Integrals Open 3 credits');
  await expect(phone.button('Ethics In progress 3 credits')).toBeVisible();
  await phone.tap('Signals Locked Comes after');
  await phone.card('Signals').sees('Missing prerequisite: Integrals');
  await phone.tap('Calculus Passed Needed');
  await phone.card('Calculus').sees(/By equivalence with Calculus \(OLD\)/);
  await phone.chip('Credits and averages');
  await phone.card('Credits earned').sees('0 / 3');
  await expect(
    phone.page.getByRole('img', { name: 'Average by term. Spring: 4.00' }),
  ).toBeVisible();

  await office.follow('/equivalences');
  await office.tap('Remove');
  await office.dialog().fill('Reason', 'Different contents');
  await office.dialog().tap('Remove');
  await office.sees('Nothing here yet');
  await phone.tap('Refresh');
  await phone.sees('0 of 18 credits');
});

test('the registrar recognises, corrects and annuls a result, and grants a leave', async ({
  world,
  open,
}) => {
  const { ana, registrar } = await givenAna(world);
  const office = await open(registrar, `/students/${ana.record.id}`);
  await office.tap('Recognised results');
  await office.tap('Recognise a result');
  await office.pick('Course', 'Logic');
  await office.pick('Term', 'Spring');
  await office.fill('Source', 'National University');
  await office.tap('Save');
  await office.card('Logic').sees('Passed with no score');

  await office.card('Logic').tap('Correct');
  await office.fill('Final score', '2,5');
  await office.fill('Reason', 'The certificate arrived');
  await office.tap('Save');
  await office.card('Logic').sees('Failed');
  await office.card('Logic').tap('Annul');
  await office.dialog().fill('Reason', 'Another student');
  await office.dialog().tap('Annul');
  await office.doesNotSee('Logic');

  await office.tap('Back');
  await office.tap('Change status');
  await office.dialog().chip('On leave');
  await office.dialog().sees(/^1 enrollment will be dropped: Ethics/);
  await office.dialog().fill('Reason', 'Medical leave');
  await office.dialog().tap('Change');
  await office.card('Ana Ruiz').sees('On leave');

  await office.tap('History');
  await office.sees(/Medical leave/);
  await office.sees(/Passed with no score → 2\.5/);
  await office.sees(/2\.5 → Annulled/);
});
