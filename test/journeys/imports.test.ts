import { readFile } from 'node:fs/promises';
import { givenClass } from '../server/givenClass';
import { expect, test } from './support';

async function choose(phone, button, text, name = 'data.csv') {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function confirm(phone, button) {
  await phone.tap(button);
  await phone.dialog().tap('Import');
  await phone.sees('Imported');
  await phone.tap('Done');
}

test('a registrar matches a column, settles the dates and corrects a fault', async ({
  world,
  open,
}) => {
  const registrar = await world.given.person(['registrar']);
  await world.given.program({ code: 'SIS' });
  const phone = await open(registrar);
  const file = program =>
    `Name;Address;Program;Date\nAna Díaz;ana@u.example;${program};01/02/2015\nLuz Ruiz;luz@u.example;${program};01/02/2015`;

  await phone.menu('Import data');
  await phone.tap(/^Graduates Degrees/);
  await choose(phone, 'Choose the file', 'x', 'scan.pdf');
  await phone.sees('Choose an .xlsx or .csv file');
  await choose(phone, 'Choose the file', file('SYS'));
  await expect(phone.button('Continue')).toBeDisabled();
  await phone.pick('E-mail', 'B · Address');
  await phone.tap('Continue');
  await phone.tap('1 February');
  await phone.card('2 rows · Program').sees(/^No program has this code/);
  await phone.sees('Rows 2–3');
  await world.given.program({ code: 'SYS' });
  await phone.tap('Check the same file again');
  await phone.sees('Import 2 rows');
  await phone.tap('Previous');
  await phone.tap('Previous');

  await choose(phone, 'Choose the file', file('SIS'));
  await phone.tap('Continue');
  await phone.card('Ana Díaz').sees('Conferred on: 1 February 2015');
  expect(await registrar.sql('select from graduates')).toEqual([]);
  await confirm(phone, 'Import 2 rows');
  await phone.card('data.csv').sees('Imported');
  expect(
    await registrar.sql('select distinct conferred_on from graduates'),
  ).toEqual([{ conferred_on: '2015-02-01' }]);
});

test('a director fills a plan and its offer from files', async ({
  world,
  open,
}) => {
  const { director, ...program } = await world.given.program();
  const { id } = await world.given.plan(program, {}, { status: 'draft' });
  const term = await world.given.term();
  const phone = await open(director, `/plans/${id}`);

  await phone.tap('Import');
  await phone.sees(`${program.name} · Version 1`);
  await choose(
    phone,
    'Choose the file',
    'code,name,credits,semester,elective group\nA,Algebra,3,2,\nF,Film,2,99,Arts',
  );
  await phone.sees(
    'An elective with no usable semester is placed in the last one, 2',
  );
  await confirm(phone, 'Import 2 rows');
  await phone.sees('Algebra');
  await phone.decide('Publish');

  await phone.follow('/offer');
  await phone.tap('Import');
  await choose(phone, 'Choose the file', 'course,group,seats\nA,01,30');
  await confirm(phone, 'Import 1 row');
  await phone.tap('Import');
  await phone.chip('Class times');
  await phone.pick('Term', term.name);
  await choose(
    phone,
    'Choose the file',
    'course;group;day;start;end\nA;01;Monday, Wed;2:00 PM;16:00',
  );
  await confirm(phone, 'Import 1 row');
  await phone.card('Algebra').sees('Mon, Wed 14:00–16:00');
});

test("a teacher fills in the roster's template", async ({ world, open }) => {
  const { teacher, section, read } = await givenClass(world);
  const phone = await open(teacher, '/imports/new/scores');

  await phone.sees(/Group 1/);
  const download = phone.page.waitForEvent('download');
  await phone.tap('CSV');
  const template = await readFile(await (await download).path(), 'utf8');

  await phone.follow(`/grade-books/${section.id}`);
  await phone.tap('More options');
  await phone.tap('Import scores');
  await choose(
    phone,
    'Choose the file',
    template.replace('Ana,,', 'Ana,"4,5",'),
  );
  await phone.card('Ana').sees('Midterm: 4.5');
  await confirm(phone, 'Import 1 row');
  await phone.sees('1 of 2 graded');
  expect(Object.values((await read()).roster[0].scores)).toEqual([4.5]);
});
