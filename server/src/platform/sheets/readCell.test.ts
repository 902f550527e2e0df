import { importColumns } from '@aulario/contract';
import { cellReader } from './readCell';

const read = (key, text, order?) =>
  cellReader(
    Object.values(importColumns)
      .flat()
      .find(column => column.key === key),
    order,
  )(text);

test.each([
  '2024-08-28',
  '2024/8/28',
  '20240828',
  '2024-08-28T00:00:00Z',
  '28/08/2024',
  '28.8.2024',
  '8/28/24 0:00',
  '28-ago-24',
  'Aug 28th, 2024',
  'miércoles, 28 de agosto de 2024',
])('%s is the 28th of August', text => {
  expect(read('startDate', text)).toBe('2024-08-28');
});

test('a date that reads both ways needs an order', () => {
  expect(() => read('startDate', '01/02/2027')).toThrow('ambiguous_date');
  expect(read('startDate', '01/02/2027', 'dmy')).toBe('2027-02-01');
  expect(read('startDate', '01/02/2027', 'mdy')).toBe('2027-01-02');
  expect(read('startDate', '2/2/99')).toBe('1999-02-02');
});

test.each([
  ['finalScore', '3,5', 3.5],
  ['finalScore', '–', undefined],
  ['capacity', '1,2E+03', 1200],
  ['docNumber', '1020345678.0', '1020345678'],
  ['capacity', '1.000', NaN],
  ['start', '14:00:00', 840],
  ['start', '2:00 PM', 840],
  ['start', '2:00:00 p. m.', 840],
  ['weekday', '5.0', ['5']],
  ['weekday', 'MIERCOLES', ['3']],
  ['weekday', 'Lun., Thu / 7', ['1', '4', '7']],
  ['roles', 'Profesora | Dirección de programa', ['teacher', 'director']],
  ['status', 'on_leave', 'on_leave'],
])('%s "%s" is %j', (key, text, value) => {
  expect(read(key, text)).toEqual(value);
});

test('M is no weekday, since it could be Monday, martes or miércoles', () => {
  expect(() => read('weekday', 'M')).toThrow('unknown_word');
});

test('a document that a spreadsheet shortened is refused', () => {
  expect(() => read('docNumber', '1,02035E+11')).toThrow('digits_lost');
});
