import { importColumns } from '@aulario/contract';
import { readSheet } from 'read-excel-file/node';
import { writeSheet } from './writeSheet';

const slots = {
  name: 'Horarios',
  language: 'es',
  columns: importColumns.slots,
  rows: [
    {
      courseCode: '0071',
      groupLabel: '01',
      weekday: 3,
      start: 840,
      end: 960,
      room: '=1+1',
      startDate: '2027-02-01',
    },
  ],
} as const;

test('CSV spells values as people do, and disarms a formula', async () => {
  const { name, content } = await writeSheet({ ...slots, format: 'csv' });
  expect(name).toBe('Horarios.csv');
  expect(content.toString().split('\n')[1]).toBe(
    "0071,01,Miércoles,14:00,16:00,'=1+1,2027-02-01,",
  );
});

test('xlsx keeps codes and formulas as text, and dates as dates', async () => {
  const { content } = await writeSheet({ ...slots, format: 'xlsx' });
  const [, row] = await readSheet(content);
  expect(row).toEqual([
    '0071',
    '01',
    'Miércoles',
    '14:00',
    '16:00',
    '=1+1',
    new Date('2027-02-01'),
    null,
  ]);
});
