import { readFile } from 'node:fs/promises';
import { apply, moveApplication } from '../server/admissions';
import { cellsOf } from '../server/exports';
import { givenClass } from '../server/givenClass';
import { givenFinalist } from '../server/graduates';
import { draftProject } from '../server/offices';
import { expect, test } from './support';

/** Exports what is on screen, and gives the file's rows. */
async function exported(phone, ...choices) {
  await phone.tap('Export');
  for (const choice of choices) {
    await phone.dialog().chip(choice);
  }
  const saving = phone.page.waitForEvent('download');
  await phone.dialog().tap('Save file');
  const file = await saving;
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  const [, ...rows] = await cellsOf({
    name: file.suggestedFilename(),
    base64: await readFile(await file.path(), 'base64'),
  });
  return rows;
}

const column = (rows, place) => rows.map(row => row[place]);

test('the registrar follows each report to what lies behind it', async ({
  world,
  open,
}) => {
  const { given } = world;
  const phone = await open(await given.person(['registrar']));
  await phone.menu('Reports');
  await phone.sees('Reports begin once the registrar has added a term.');

  const { program, plan, term, registrar, fill, submit } = await givenClass(
    world,
    {
      outline: { A: { name: 'Calculus' }, B: { name: 'Botany' } },
    },
  );
  await fill([
    [4, 2.5],
    [1, 2],
  ]);
  await submit();
  await given.section(plan.courses.B, term, {
    roomId: (await given.room({ name: 'Greenhouse' })).id,
    slots: [{ weekday: 3, startMin: 480, endMin: 630 }],
  });
  await registrar.api.registry.updateTerm({
    params: { id: term.id },
    body: { admissionsOpen: true },
  });
  const applicant = fullName => given.person(['applicant'], { fullName });
  await moveApplication(
    program.director,
    'admit',
    await apply(await applicant('Caro'), program, term),
  );
  await apply(await applicant('Dora'), await given.program(), term);
  const back = () => phone.tap('Back');

  await phone.page.reload();
  await phone.menu('Reports');
  await phone.card('Seats filled').sees('2 of 430 seats');
  await phone.card('Admissions funnel').sees('1 · 50%');
  await phone.pick('Program', program.name);
  await phone.card('Admissions funnel').sees('1 · 100%');
  await phone.tap('See applications');
  await phone.sees('Caro');
  expect(column(await exported(phone), 1)).toEqual(['Caro']);
  await back();

  await phone.tap('See seats by course');
  await phone.chip('Emptiest');
  await expect(phone.page.getByRole('group').first()).toContainText('Botany');
  await back();

  await phone.tap('See rooms');
  await phone.card('Greenhouse').sees('2.5 h');
  await phone.tap(/^Greenhouse/);
  await phone.card('Botany').sees('Wed 08:00–10:30');
  await back();
  await back();

  await phone.tap('See students');
  await phone.card('Beto').sees('1.60');
  await phone.doesNotSee('Ana');
  await phone.tap(/^Beto/);
  await phone.sees('Transcript');
  await phone.sees('1.60');
  await back();
  await back();

  await phone.card('Pass rates').tap(/^Calculus/);
  await phone.card('Calculus').sees('1 of 2 passed');
  await phone.tap(/^Calculus/);
  await phone.tap('More options');
  expect(column(await exported(phone, 'CSV'), 4)).toEqual(['3.1', '1.6']);
});

test('each list exports with the filters on screen, and a failed export can be tried again', async ({
  world,
  open,
}) => {
  const { program, plan, term, teacher, registrar } = await givenClass(world);
  await (await givenFinalist(world, { fullName: 'Zoe' })).confer();
  await world.given.section(plan.courses.A, term, {
    status: 'draft',
    groupLabel: 'N',
    slots: [{ weekday: 2, startMin: 1080, endMin: 1200 }],
  });
  await draftProject(teacher);
  await draftProject(teacher, { type: 'extension', title: 'Night school' });

  const phone = await open(registrar, '/students');
  await phone.chip('Active');
  expect(column(await exported(phone), 1)).toEqual(['Ana', 'Beto']);
  await phone.follow('/graduates');
  await phone.doesNotSee('Ana');
  await phone.page.route('**/export?*', route => route.abort());
  await phone.tap('Export');
  await phone.tap('Save file');
  await expect(phone.dialog().area.getByRole('alert')).toBeVisible();
  await phone.dialog().tap('Close');
  await phone.page.unrouteAll();
  expect(column(await exported(phone), 0)).toEqual(['Zoe']);

  const director = await open(
    program.director,
    `/offer?termId=${term.id}&show=draft`,
  );
  expect(column(await exported(director), 1)).toEqual(['N']);
  expect(column(await exported(director, 'Class times'), 2)).toEqual([
    'Tuesday',
  ]);

  const leader = await open(teacher, '/projects');
  await leader.chip('Extension');
  expect(column(await exported(leader), 0)).toEqual(['Night school']);
});
