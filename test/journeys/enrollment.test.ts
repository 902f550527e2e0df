import { change, enroll, givenOffer, monday } from '../server/enrollment';
import { expect, test } from './support';

const cardOf = (phone, course) => phone.card(new RegExp(`^${course},`));
const refusalOn = card => card.area.getByRole('alert');

async function enrollIn(card) {
  await card.tap('Enroll');
  await card.sees('Enrolled');
}

test('a student meets a prerequisite, a corequisite and a clash, then drops a pair', async ({
  world,
  open,
}) => {
  const { student, sections } = await givenOffer(
    world,
    { A: {}, B: { pre: ['A'] }, C: { co: ['D'] }, D: { credits: 4 } },
    { A: monday(540, 660), D: monday(480, 600) },
  );
  const phone = await open(student);
  await phone.tap(/^Enrollment is open/);
  const [a, b, c, d] = [...'ABCD'].map(course => cardOf(phone, course));

  await b.sees('Missing prerequisite: A');
  await b.tap('Enroll');
  await expect(refusalOn(b)).toContainText('Missing prerequisite: A');

  await c.sees('Missing corequisite: D');
  await enrollIn(d);
  await enrollIn(c);
  await phone.sees('7 credits this term');

  await a.tap('Enroll');
  await expect(refusalOn(a)).toContainText(
    'Time clash with D: Mon 08:00–10:00',
  );

  await d.tap('Drop');
  await phone
    .dialog()
    .sees('It is a corequisite of C, which is dropped with it.');
  await phone.dialog().tap('Drop the 2 courses');
  await phone.sees('0 credits this term');
  await a.sees('Open to you');
  await expect(refusalOn(a)).toHaveCount(0);
  await expect(refusalOn(b)).toHaveCount(1);

  await change(world, 'sections', sections.A, { status: 'closed' });
  await a.tap('Enroll');
  await a.sees('This section of A is not taking students');
});

test('of two students who tap for the last seat at once, one is told "Section full"', async ({
  world,
  open,
}) => {
  const { student, plan, term } = await givenOffer(
    world,
    { A: {} },
    { A: { capacity: 1 } },
  );
  const cards = [];
  for (const person of [student, await world.given.student(plan, term)]) {
    const phone = await open(person, '/enrollment');
    await phone.chip('Open to me');
    cards.push(cardOf(phone, 'A'));
    await cards.at(-1).sees('1 seat left');
  }

  await Promise.all(cards.map(card => card.tap('Enroll')));
  await Promise.all(cards.map(card => card.sees('0 seats left')));
  const seats = await Promise.all(
    cards.map(card => card.button('Drop').count()),
  );
  expect([...seats].sort()).toEqual([0, 1]);
  await expect(refusalOn(cards[seats.indexOf(0)])).toContainText(
    'Section full',
  );
});

test('a student filters the offer and reads it offline, and once it closes the registrar drops', async ({
  world,
  open,
}) => {
  const teacher = await world.given.person(['teacher'], {
    fullName: 'Inés Muñoz',
  });
  const { student, plan, term, sections } = await givenOffer(
    world,
    { LOGIC: {}, ETHICS: { semester: 2 }, LATIN: { semester: 3 } },
    { LATIN: { teacherId: teacher.id } },
  );
  await world.given.result(student, plan.courses.LOGIC, term, 4);
  await enroll(student, sections.ETHICS);
  const phone = await open(student, '/enrollment');
  const lists = (...courses) =>
    expect(phone.card(/ · Group /).area).toHaveText(
      courses.map(course => new RegExp(`^${course}`)),
    );

  await lists('ETHICS', 'LATIN');
  for (const [chip, course] of [
    ['Open to me', 'LATIN'],
    ['Enrolled', 'ETHICS'],
    ['Sem. 3', 'LATIN'],
    ['Passed', 'LOGIC'],
  ]) {
    await phone.chip(chip);
    await lists(course);
  }
  await phone.chip('All');
  await phone.fill('Course or teacher', 'munoz');
  await lists('LATIN');

  await phone.page.context().setOffline(true);
  await phone.sees(/last updated/);
  await expect(phone.button('Enroll')).toBeDisabled();
  await phone.page.context().setOffline(false);

  await change(world, 'terms', term, { enrollOpen: false });
  await phone.tap('Clear the search');
  await phone.tap('Refresh');
  await phone.sees(/^Enrollment for .* is closed/);
  await lists('ETHICS', 'LATIN');
  await expect(phone.button(/^(Enroll|Drop)$/)).toHaveCount(0);

  const office = await open(
    await world.given.person(['registrar']),
    `/students/${student.record.id}`,
  );
  await office.tap('Enrollments');
  await office.tap('Drop');
  await office.dialog().fill('Reason', 'Medical leave');
  await office.dialog().tap('Drop the course');
  await cardOf(office, 'ETHICS').sees('Dropped');
  await office.tap('History');
  await office.sees(/Active → Dropped/);

  await phone.menu('Inbox');
  await phone.tap(/^The registrar dropped you from ETHICS/);
  await phone.sees('0 credits this term');
});
