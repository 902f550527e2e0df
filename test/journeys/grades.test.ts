import { daysFromToday } from '../server/given';
import { givenClass } from '../server/givenClass';
import { expect, test } from './support';

const LOCKED =
  'These grades are submitted and locked. Only the registrar can reopen them';

async function submit(phone) {
  await phone.tap('Submit');
  await phone.dialog().tap('Submit grades');
  await phone.sees(LOCKED);
}

test('a teacher sets weights, grades and submits, and edits again only once the registrar reopens', async ({
  world,
  open,
}) => {
  const group = await givenClass(world, { weights: {} });
  const phone = await open(group.teacher);
  await phone.card('Grades to record').tap(/Group 1/);
  await phone.tap('Set up assessments');
  await phone.fill('Assessment 1', 'Midterm');
  await phone.card('Assessment 1').fill('Weight %', '30');
  await phone.tap('Add an assessment');
  await phone.fill('Assessment 2', 'Exam');
  await phone.card('Assessment 2').fill('Weight %', '60');
  await phone.sees('Weights total 90%');
  await phone.tap('Save');

  await phone.fill('Score of Ana', '4');
  await phone.fill('Score of Beto', '0');
  await phone.tap('Submit');
  await phone.sees('Weights must total 100');
  await phone.tap('Edit');
  await phone.card('Assessment 1').fill('Weight %', '40');
  await phone.tap('Save');

  await phone.chip('Exam 60%');
  await phone.fill('Score of Ana', '2,5');
  await phone.tap('Submit');
  await phone.sees('Scores are missing for Beto');
  await phone.fill('Score of Beto', '3.55');
  await phone.card('Beto').sees('Use one decimal at most');
  await phone.tap('Save draft');
  await phone.sees('First correct the score of Beto in Exam');
  await phone.fill('Score of Beto', '3.5');
  await phone.tap('Back');
  await phone.dialog().tap('Keep editing');

  await submit(phone);
  await phone.card('Ana').sees('3.1');
  await phone.card('Ana').sees('Passed');
  await phone.card('Beto').sees('Failed');
  expect((await group.read()).roster[0].result).toEqual({
    finalScore: 3.1,
    passed: true,
  });

  await group.closeGrading();
  await phone.chip('Midterm 40%');
  await phone.card('Beto').sees('0.0');
  await expect(phone.field('Score of Beto')).toHaveCount(0);

  const office = await open(group.registrar);
  await office.card('Grade submissions').tap(/All grades are submitted/);
  await office.chip('Submitted · 1');
  await office.tap(/Group 1/);
  await office.tap('Reopen grades');
  await office.tap('Open grading');
  await office.sees('This is required');
  await office.fill('Reason', 'Beto sat a make-up exam');
  await office.pickDate('Last day to submit', daysFromToday(3));
  await office.tap('Open grading');
  await office.sees(/^Reopened until/);

  await phone.tap('More options');
  await phone.dialog().tap('Refresh');
  await phone.fill('Score of Beto', '4.5');
  await phone.chip('Final scores');
  await phone.card('Beto').sees(/Submitted as 2.1/);
  await submit(phone);

  await office.tap('More options');
  await office.dialog().tap('History');
  await office.sees('2.1 → 3.9');
  await office.sees('Beto sat a make-up exam');
});

test('a column of a large class is typed from the keyboard, merged with a newer save, released and read offline', async ({
  world,
  open,
}) => {
  const names = Array.from(
    { length: 120 },
    (_each, index) => `Student ${100 + index}`,
  );
  const group = await givenClass(world, { names });
  const [midterm] = group.assessments;
  const phone = await open(group.teacher, `/grade-books/${group.section.id}`);
  const typed = Array.from({ length: 40 }, (_each, index) => (index + 5) / 10);

  await phone.field('Score of Student 100').click();
  await phone.page.keyboard.type(typed.map(score => `${score}\n`).join(''));
  await expect(phone.field('Score of Student 140')).toBeFocused();
  await expect(phone.field('Score of Student 140')).toBeInViewport();

  await group.fill([[5], [4.9]]);
  await phone.tap('Save draft');
  await phone.dialog().sees('Student 100 · Midterm');
  await phone.dialog().chip('Mine: 0.6');
  await phone.dialog().tap('Save');
  await phone.sees('Draft saved');
  const { roster } = await group.read();
  expect(roster.flatMap(({ scores }) => scores[midterm.id] ?? [])).toEqual([
    5,
    ...typed.slice(1),
  ]);

  await phone.tap('Release');
  await phone.dialog().tap('Release');
  await phone.sees('Students see these as provisional');

  await phone.page.context().setOffline(true);
  await phone.sees(/^Offline · last updated/);
  await phone.card('Student 100').sees('5.0');
  await expect(phone.button('Save draft')).toBeDisabled();
  await phone.page.context().setOffline(false);

  await phone.tap('More options');
  await phone.dialog().tap('Assessments');
  await phone.card('Assessment 1').tap('Remove');
  await phone.sees('Its 40 scores are deleted when you save.');
  await phone.dialog().tap('Remove');
  await phone.tap('Save');
  await phone.sees('0 of 120 graded');
});

test('a director reads a grade book, and a teacher without sections has none', async ({
  world,
  open,
}) => {
  const group = await givenClass(world);
  await group.fill([[4.2]]);
  const phone = await open(group.program.director);
  await phone.menu('Grade submissions');
  await phone.tap(/1 of 4 scores/);
  await phone.card('Ana').sees('4.2');
  await expect(phone.button(/Submit|Save draft|Set a deadline/)).toHaveCount(0);

  const teacher = await world.given.person(['teacher']);
  // A section without students has no grades to record.
  await world.given.section(group.plan.courses.A, group.term, {
    teacherId: teacher.id,
  });
  const newcomer = await open(teacher);
  await newcomer
    .card('Grades to record')
    .sees('You have no sections to grade yet');
  await newcomer.follow(`/grade-books/${group.section.id}`);
  await newcomer.sees('This record is not available');
});
