import { givenEvaluation } from '../server/teaching';
import { expect, test } from './support';
import { loseNextReply } from './support/network';

test('a teacher sees "Not enough responses" after two evaluations, and averages after the third', async ({
  world,
  open,
}) => {
  const { term, teacher, students, program, answer } = await givenEvaluation(
    world,
    4,
  );

  const registry = await open(
    await world.given.person(['registrar']),
    `/terms/${term.id}`,
  );
  await registry.tap(/^Questionnaire/);
  for (const number of [5, 4, 3, 2]) {
    await registry.card(`Question ${number}`).tap('Remove the question');
  }
  await registry.tap('Add a question');
  const added = registry.card('Question 2');
  await added.fill('In Spanish', 'Es puntual');
  await registry.tap('Save');
  await added.sees('This is required');
  await added.fill('In English', 'Is punctual');
  await added.tap('Move up');
  await registry.tap('Save');
  await registry.sees('Questionnaire saved');

  await answer(0, [5, 3]);
  await answer(1, [4, 3]);
  const results = await open(teacher);
  await results.tap('My evaluations');
  await results.tap(/Algebra/);
  await results.sees(/^Averages appear once/);
  await results.sees('Not enough responses');

  const phone = await open(students[2]);
  const rate = (name, rating) =>
    phone.page
      .getByRole('radiogroup', { name })
      .getByRole('radio', { name: `${rating}:` })
      .click();
  await phone.tap(/1 section left to evaluate/);
  await phone.card('Algebra').tap('Evaluate');
  await rate('Is punctual', 5);
  await phone.tap('Send my evaluation');
  await phone.sees('Choose from 1 to 5');
  await rate('Explains the subject clearly', 2);
  await loseNextReply(phone.page, '**/evaluations');
  await phone.tap('Send my evaluation');
  await phone.tap('Try again');
  await phone.sees('You have evaluated every section. Thank you!');
  await phone.menu('Home');
  await phone.sees('Quick actions');
  await phone.doesNotSee('Evaluate your teachers');

  const bars = on =>
    expect(on.page.getByRole('listitem')).toHaveText([
      'Is punctual4.67',
      'Explains the subject clearly2.67',
    ]);
  await results.tap('Refresh');
  await bars(results);

  await answer(3, [1, 1]);
  const office = await open(program.director);
  await office.menu('Teacher evaluation');
  await office.tap(/Algebra/);
  await bars(office);
  await office.sees('Out of 5, from 3 responses');

  await registry.tap(/^Questionnaire/);
  await registry.sees(/these questions can no longer change/);
});
