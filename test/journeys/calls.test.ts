import { daysFromToday } from '../server/given';
import { expect, test } from './support';

test('a director publishes a call, teachers apply, one is selected and closing answers the rest', async ({
  world: { given },
  open,
}) => {
  const { director } = await given.program();
  const [ana, beto, carla] = await Promise.all(
    ['Ana', 'Beto', 'Carla'].map(fullName =>
      given.person(['teacher'], { fullName }),
    ),
  );

  const office = await open(director);
  await office.menu('Teaching calls');
  await office.tap('New call');
  await office.fill('Title', 'Lecturer in Optics');
  await office.fill('Profile', 'A doctorate in physics');
  await office.pickDate('Deadline', daysFromToday(-3));
  await office.tap('Publish the call');
  await office.sees('Choose today or a later day');
  await office.pickDate('Deadline', daysFromToday(7));
  await office.tap('Publish the call');
  await office.card('Lecturer in Optics').sees('0 applications');

  const phone = await open(ana);
  await phone.card('Open calls').tap(/Lecturer in Optics/);
  await phone.sees('A doctorate in physics');
  await phone.tap('Apply');
  await phone.fill('Your CV in brief', 'Six years with lasers');
  await phone.tap('Send my application');
  await phone.card('Ana').sees('Applied');
  await expect(phone.button('Withdraw application')).toBeVisible();

  const [{ id }] = (await beto.api.calls.listCalls({ query: {} })).items;
  const apply = ({ api }) =>
    api.calls.applyToCall({ params: { id }, body: { note: 'My CV' } });
  await apply(beto);
  const leaver = await open(
    carla,
    `/call-applications/${(await apply(carla)).id}`,
  );
  const decide = async (on, move) => {
    await on.tap(move);
    await on.dialog().tap(move);
  };
  await decide(leaver, 'Withdraw application');
  await leaver.card('Carla').sees('Withdrawn');

  await office.tap(/Lecturer in Optics/);
  await office.tap('See applications');
  await office.tap(/Beto/);
  await decide(office, 'Select');
  await office.card('Beto').sees('Selected');
  await office.tap('Back');
  await office.sees('1 of 1 vacancy filled');
  await office.tap(/Ana/);
  await decide(office, 'Shortlist');
  await office.card('Ana').sees('Shortlisted');
  await decide(office, 'Select');
  await office.sees('Every vacancy of this call is filled');
  await office.dialog().tap('Not now');

  await office.tap(/Lecturer in Optics/);
  await office.tap('Close the call');
  await office.sees('1 teacher is still waiting.');
  await office.dialog().fill('Comment', 'Thank you for applying');
  await office.dialog().tap('Close the call');
  await office.card('Lecturer in Optics').sees('Closed');

  await phone.tap('Refresh');
  await phone.card('Ana').sees('Not selected');
  await phone.card('Timeline').sees('Thank you for applying');
});
