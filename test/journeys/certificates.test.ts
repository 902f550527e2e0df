import { readFileSync } from 'node:fs';
import { givenFinalist } from '../server/graduates';
import { expect, test } from './support';

test('a graduate gets a certificate, an employer checks it, and the registrar revokes it', async ({
  world,
  open,
}) => {
  const fullName = 'Ángela <i>Núñez</i>';
  const { student, registrar, confer } = await givenFinalist(world, {
    fullName,
  });
  await registrar.api.registry.updateInstitution({
    body: { name: 'Altiplano' },
  });
  await confer();

  const phone = await open(student);
  await phone.tap('Get a certificate');
  await phone.chip(/^Certificate of grades/);
  await phone.chip('Español');
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('Get the PDF');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(
    /^Certificado de notas .*\.pdf$/,
  );
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF/);
  const code = await phone.page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();

  const employer = await open();
  await employer.page.goto(`${world.url}/verify`);
  await employer.fill('Verification code', 'abcd');
  await employer.tap('Check');
  await employer.sees('No certificate has this code');
  await employer.fill(
    'Verification code',
    code.toLowerCase().replaceAll('-', ' '),
  );
  await employer.tap('Check');
  await employer.sees(fullName);
  await employer.sees('Cumulative average: 4.20');

  const office = await open(registrar);
  await office.menu('Certificates');
  await office.fill('Name or code', code);
  await office.page.waitForResponse(new RegExp(code));
  await office.tap('Revoke');
  await office.dialog().fill('Reason', 'Wrong grade');
  await office.dialog().tap('Revoke');
  await office.sees('Revoked');

  await employer.page.getByRole('link', { name: 'Español' }).click();
  await employer.sees('Este certificado fue revocado');
  await employer.doesNotSee(fullName);
  await phone.tap('Refresh');
  await phone.sees('Wrong grade');
  await phone.doesNotSee('Download PDF');
});
