import { PHOTOS_DENIED_KEY } from '../../dev/preview/devState';
import { apply, blankImage, moveApplication } from '../server/admissions';
import { expect, test } from './support';

test('a new user applies, is admitted and becomes a student', async ({
  world,
  open,
}) => {
  const registrar = await world.given.person(['registrar']);
  const program = await world.given.program({ name: 'Biology' });
  await world.given.plan(program);
  const term = await world.given.term({
    name: '2031-1',
    start: '2031-02-01',
    end: '2031-06-01',
  });

  const email = 'sara@mail.example';
  const phone = await open(undefined, undefined, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.fill('E-mail', email);
  await phone.tap('Send me a code');
  await expect(phone.field('Code')).toBeVisible();
  await phone.fill('Code', world.lastCode(email));
  await phone.tap('Sign in');
  await phone.fill('Full name', 'Sara');
  await phone.tap('Continue');
  await phone.sees('Nothing here yet');
  await phone.tap('Apply to a program');
  await phone.sees('Admissions are closed');
  const [account] = (
    await registrar.api.people.listPeople({ query: { search: email } })
  ).items;
  expect(account.roles).toEqual(['applicant']);

  const office = await open(registrar, `/terms/${term.id}`);
  await office.toggle('Admissions open');
  await office.dialog().tap('Open admissions');
  await expect(
    office.page.getByRole('switch', { name: 'Admissions open' }),
  ).toBeChecked();

  await phone.tap('Refresh');
  await phone.pick('Program', 'Biology');
  await phone.fill('Full name', 'Sara Ríos Peña');
  await phone.fill('Document number', '1.020.304');
  await phone.sees('Draft saved');
  await phone.page.reload();
  await phone.tap('Continue my application');
  await phone.sees('Biology');
  await expect(phone.field('Document number')).toHaveValue('1.020.304');

  await phone.page.evaluate(
    key => localStorage.setItem(key, 'yes'),
    PHOTOS_DENIED_KEY,
  );
  await phone.tap('Camera');
  await phone.sees(/^Aulario has no permission to use the camera/);
  await phone.fill('Prior school', 'Liceo del Norte');
  await phone.tap('Submit application');
  await phone.sees('Add a photo of your identity document');
  await phone.sees('To apply, allow the use of your personal data');

  await phone.page.evaluate(
    key => localStorage.removeItem(key),
    PHOTOS_DENIED_KEY,
  );
  await phone.chip(/^I allow the university/);
  await phone.choosePhoto(Buffer.from('not a photo'));
  await phone.tap('Submit application');
  await phone.sees('Use a photo in JPEG or PNG format');
  await phone.choosePhoto(await blankImage().png().toBuffer());
  await phone.tap('Submit application');
  await phone.tap('Copy ADM-2031-00001');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    'ADM-2031-00001',
  );

  const director = await open(program.director);
  await director.card('Pending approvals').tap(/^Applications\s*1/);
  await director.tap(/^Sara Ríos Peña/);
  await director.tap('Enlarge the photo');
  await director.tap('Rotate');
  await director.tap('Back');
  await director.tap('Start review');
  await director.dialog().tap('Start review');
  await director.card('Timeline').sees('Under review');
  await director.tap('Admit');
  await director.dialog().fill('Comment', 'A fine record');
  await director.dialog().tap('Admit');
  await director.card('Timeline').sees('Admitted');
  await director.tap('Back');
  await director.sees('Nothing waits for you');

  await office.follow('/approvals');
  await office.tap(/^Sara Ríos Peña/);
  await office.tap('Matriculate');
  await office.dialog().tap('Matriculate');
  await office.tap('Student record');
  await office.card('Sara Ríos Peña, 2031-0001').sees('Biology · plan 1');

  await phone.tap('Refresh');
  await expect(phone.card('Timeline').area.getByRole('listitem')).toHaveText([
    /^Submitted/,
    /^Under review/,
    /^Admitted.*A fine record/,
    /^Matriculated/,
  ]);
  await phone.follow('/my-applications');
  await phone.card('Biology').sees('You are now a student of this program.');
  await expect(phone.button('Apply to a program')).toBeVisible();
});

test('a graduate withdraws while the director admits many, and the rest are matriculated', async ({
  world,
  open,
}) => {
  const program = await world.given.program({ name: 'Ecology', level: 'grad' });
  await world.given.plan(program);
  const term = await world.given.term({ admissionsOpen: true });
  const graduate = await world.given.person(['graduate'], {
    fullName: 'Óscar Núñez',
  });
  await apply(graduate, program, term);
  const others = [];
  for (const fullName of ['Ana Ruiz', 'Iván Peña', 'Luz Mora']) {
    others.push(
      await apply(
        await world.given.person(['applicant'], { fullName }),
        program,
        term,
      ),
    );
  }
  await moveApplication(program.director, 'reject', others[0]);

  const director = await open(program.director);
  await director.menu('Admissions');
  await director.fill('Name, document or reference', 'nunez');
  await director.doesNotSee('Luz Mora');
  await director.chip('Select: Óscar Núñez');
  await director.tap('Clear the search');
  await director.chip('Select these 3');

  const phone = await open(graduate);
  await phone.menu('My applications');
  await phone.tap('Apply to a program');
  await phone.fill('Prior school', 'Universidad del Sur');
  await phone.tap('Discard draft');
  await phone.dialog().tap('Discard draft');
  await phone.tap(/^Ecology/);
  await phone.tap('Withdraw application');
  await phone.dialog().tap('Withdraw application');
  await phone.sees(/^This application was withdrawn/);
  expect(await graduate.api.admissions.getDraft()).toEqual({ draft: null });

  await director.tap('Admit');
  await director.dialog().tap('Admit');
  await director.sees(
    'Óscar Núñez: That step is not open now. The status is “Withdrawn”',
  );
  await director.dialog().tap('Close');
  await director.sees('Admitted · 2');

  const office = await open(
    await world.given.person(['registrar']),
    '/applications',
  );
  await office.chip('Admitted · 2');
  await office.chip('Select these 2');
  await office.tap('Matriculate');
  await office.dialog().tap('Matriculate');
  await office.sees('Matriculated · 2');
});
