import { letterSaying } from '../../dev/demo/letter';
import { blankImage } from '../server/admissions';
import { change, enroll, givenOffer, seatsOf } from '../server/enrollment';
import { givenRequester } from '../server/requests';
import { expect, test } from './support';

async function attach(phone, question, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.card(question).tap('Choose a file');
  await (await chooser).setFiles({ name, mimeType: '', buffer });
}

async function openPending(open, person, name) {
  const phone = await open(person);
  await phone.menu('Pending approvals');
  await phone.tap(new RegExp(`^${name}`));
  return phone;
}

test('the registrar defines a process, and a student and both approvers take it to its end', async ({
  world,
  open,
}) => {
  test.slow();
  const registrar = await world.given.person(['registrar']);
  const { student, director } = await givenRequester(world);

  const office = await open(registrar);
  await office.menu('Processes');
  await office.tap('New process');
  await office.fill('Name', 'Travel grant');
  for (const [index, [type, label]] of [
    ['Number', 'Cost'],
    ['Text', 'Event'],
    ['Date', 'Departure'],
    ['Choice', 'Transport'],
    ['Attachment', 'Invitation'],
    ['Attachment', 'Ticket'],
  ].entries()) {
    await office.tap('Add a question');
    await office.dialog().chip(new RegExp(`^${type}`));
    await office.card(`Question ${index + 1}`).fill('What to ask', label);
  }
  await office.card('Question 2').tap('Move up');
  await office.card('Question 6').toggle('Required');
  await office.tap('Add a step');
  await office.dialog().chip(/^Program director/);
  await office.card('Step 2').fill('Days allowed', '3');
  await office.card('Step 2').tap('Move up');
  await office.tap('Save');
  await office.sees('Give at least two different options');
  await office.fill('Options', 'Bus\nPlane\n');
  await office.tap('Save');

  await office.tap('Preview');
  await expect(office.card('Travel grant').area).toContainText(
    /Event.*Cost.*Departure/,
  );
  await office.card('Approval steps').sees('1. Program director');
  await office.sees('Up to 3 days');
  await office.tap('Submit');
  await office.sees('This is required');
  await office.tap('Back');
  await office.decide('Publish');

  const phone = await open(student);
  await phone.menu('Requests');
  await phone.tap(/^Travel grant/);
  await phone.fill('Event', 'Botany congress');
  await phone.tap('Save draft');
  await phone.tap('Edit');
  await expect(phone.field('Event')).toHaveValue('Botany congress');
  await phone.fill('Cost', '350,5');
  await phone.pickDate('Departure', '2031-03-09');
  await phone.pick('Transport', 'Bus');
  await attach(phone, 'Invitation', 'letter.pdf', Buffer.from('not a PDF'));
  await phone.tap('Submit');
  await phone.sees('Use a file in PDF, JPEG or PNG format');
  await phone.tap('Clear letter.pdf');
  await attach(phone, 'Invitation', 'letter.pdf', letterSaying('Invited'));
  await phone.tap('Submit');
  await phone.card('Approval steps').sees(director.fullName);

  const desk = await openPending(open, director, 'Travel grant');
  for (const answer of ['Botany congress', '350.5', '9 Mar 2031', 'Bus']) {
    await desk.sees(answer);
  }
  const download = desk.page.waitForEvent('download');
  await desk.tap('Download letter.pdf');
  expect((await download).suggestedFilename()).toBe('letter.pdf');
  await desk.decide('Return', 'Add the ticket');

  await phone.tap('Refresh');
  await phone.tap('Correct and reply');
  await phone.sees('Returned: Add the ticket');
  await attach(
    phone,
    'Ticket',
    'ticket.png',
    await blankImage().png().toBuffer(),
  );
  await phone.fill('Your reply', 'Here it is');
  await phone.tap('Submit');
  await phone.card('Timeline').sees('Here it is');

  await desk.tap('Refresh');
  await desk.sees('ticket.png');
  await desk.sees('letter.pdf');
  await desk.decide('Approve');
  await (
    await openPending(open, registrar, 'Travel grant')
  ).decide('Approve', 'Have a good trip');
  await phone.tap('Refresh');
  await phone.card('Travel grant').sees('Approved');
  await phone.sees('Have a good trip');
});

test('a late drop is refused by the rules, withdrawn, and approved for another course', async ({
  world,
  open,
}) => {
  const {
    student,
    sections,
    program: { director },
  } = await givenOffer(world, {
    A: { name: 'Physics' },
    B: { name: 'Laboratory', co: ['A'] },
  });
  await change(world, 'users', director, { roles: ['director', 'registrar'] });
  await enroll(student, sections.A);
  await enroll(student, sections.B);

  const phone = await open(student, '/requests');
  async function reachLastStep(course) {
    await phone.tap(/^Late drop/);
    await phone.pick('Course', course);
    await phone.fill('Reason', 'A new job');
    await phone.tap('Submit');
    await phone.card('Late drop').sees('Submitted');
    const desk = await openPending(open, director, 'Late drop');
    await desk.decide('Approve');
    return desk;
  }

  const desk = await reachLastStep('Physics');
  await desk.tap('Approve');
  await desk.sees('The student is dropped from this course.');
  await desk.dialog().tap('Approve');
  await desk.sees(/^Laboratory needs Physics as a corequisite/);
  await phone.tap('Refresh');
  await phone.sees('Approval recorded');
  await phone.decide('Withdraw');
  await phone.tap('Back');

  await (await reachLastStep('Laboratory')).decide('Approve');
  expect(await seatsOf(student)).toEqual([sections.A.id]);
  await phone.tap('Back');
  await phone.chip('Mine');
  await phone.sees('Approved');
  await phone.sees('Withdrawn');
});
