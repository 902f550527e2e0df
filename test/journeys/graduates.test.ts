import { blankImage } from '../server/admissions';
import { givenFinalist } from '../server/graduates';
import { expect, test } from './support';

test('one person goes from first sign-in to graduate, and on to a master’s', async ({
  world,
  open,
}) => {
  test.slow();
  const { given } = world;
  const name = 'Sara Ríos Peña';
  const email = 'sara@mail.example';
  const term = await given.term({ admissionsOpen: true });
  const teacher = await given.person(['teacher']);
  const office = await open(await given.person(['registrar']));
  const phone = await open();
  await phone.fill('E-mail', email);
  await phone.tap('Send me a code');
  await phone.field('Code').waitFor();
  await phone.fill('Code', world.lastCode(email));
  await phone.tap('Sign in');
  await phone.fill('Full name', name);
  await phone.tap('Continue');

  /** From applying to the final grade of the program's one course. */
  async function study(fields, course, score) {
    const program = await given.program(fields);
    const plan = await given.plan(program, { [course]: {} });
    await given.section(plan.courses[course], term, { teacherId: teacher.id });

    await phone.tap('Apply to a program');
    await phone.pick('Program', program.name);
    await phone.fill('Document number', '1020304');
    await phone.fill('Prior school', 'Liceo del Norte');
    await phone.chip(/^I allow the university/);
    await phone.choosePhoto(await blankImage().png().toBuffer());
    await phone.tap('Submit application');
    await phone.card('Timeline').sees('Submitted');

    const director = await open(program.director, '/approvals');
    await director.tap(/^Sara/);
    await director.decide('Start review');
    await director.decide('Admit');
    await office.follow('/approvals');
    await office.tap('Refresh');
    await office.tap(/^Sara/);
    await office.decide('Matriculate');
    await office.follow('/');

    await phone.page.reload();
    await phone.menu('Enrollment');
    await phone.card(course).tap('Enroll');
    await phone.card(course).sees('Enrolled');

    const book = await open(teacher);
    await book.card('Grades to record').tap(new RegExp(course));
    await book.tap('Set up assessments');
    await book.fill('Assessment 1', 'Exam');
    await book.fill('Weight %', '100');
    await book.tap('Save');
    await book.fill(`Score of ${name}`, score);
    await book.tap('Submit');
    await book.dialog().tap('Submit grades');
    await book.sees(/^These grades are submitted/);
  }

  await study({ name: 'Biology' }, 'BOTANY', '3,8');
  await office.menu('Degrees to confer');
  await office.decide('Confer degree');
  await office.sees('Nothing here yet');

  await phone.page.reload();
  await phone.sees('Congratulations on your degree');
  await phone.card('Biology').sees(/^Degree conferred on/);
  await phone.tap('Update details');
  await phone.fill('Employer', 'Jardín Botánico');
  await phone.fill('Phone', 'none');
  await phone.tap('Save');
  await phone.sees(/^Enter a phone number/);
  await phone.fill('Phone', '300 123 4567');
  await phone.tap('Save');
  await phone.card('Contact and employment').sees('Employed');

  await office.menu('Graduates');
  await office.card(name).sees('Jardín Botánico');
  await office.menu('Graduate employment');
  await office.sees('100%');
  const colleague = await open(teacher, '/graduates');
  await colleague.card(name).sees('Biology');
  await colleague.doesNotSee('Jardín Botánico');

  await phone.menu('My applications');
  await study({ name: 'Ecology', level: 'grad' }, 'WETLANDS', '4,6');
  await phone.menu('Transcript');
  await phone.card(`${name}, Ecology`).sees('4.60');
  await phone.chip(/^Biology/);
  await phone.card(`${name}, Biology`).sees('3.80');

  await office.menu('Students');
  await expect(office.card(name).area).toHaveCount(2);
  await office.chip('Graduated');
  await expect(office.card(name).area).toHaveText([/Biology/]);
});

test('the registrar confers by exception, and the history keeps why', async ({
  world,
  open,
}) => {
  const { registrar, program } = await givenFinalist(world, {
    passed: ['A'],
    termStart: '2025-02-01',
    fullName: 'Iván Peña',
  });
  const office = await open(registrar, '/conferral');
  await office.tap('Confer by exception');
  await office.pick('Person', 'Iván Peña');
  await office.pick('Program', program.name);
  await office.sees('Credits still needed: 3. Required courses not passed: 1.');
  await office.tap('Confer degree');
  await office.sees('This is required');
  await office.pickDate('Date of conferral', '2025-06-20');
  await office.fill('Reason', 'Council ruling 12');
  await office.tap('Confer degree');
  await office.sees('Degree conferred on 20 Jun 2025');
  await office.tap('History');
  await office.sees(/Plan not completed/);
  await office.sees(/Council ruling 12/);
});
