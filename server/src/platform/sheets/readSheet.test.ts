import { importColumns } from '@aulario/contract';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import { matchColumns } from './matchColumns';
import { readSheet } from './readSheet';
import { writeSheet } from './writeSheet';

const columns = importColumns.rooms;
const read = (content, maxRows = 100) =>
  readSheet(Buffer.from(content), columns, maxRows);
const linesOf = async content =>
  (await read(content)).lines.map(({ row, cells }) => [row, ...cells]);
const refusal = (content, maxRows?) =>
  read(content, maxRows).catch(error => error.reasons[0]);

test.each([
  ['commas', 'name,capacity\n007,30\n', 2],
  ['semicolons and CRLF', 'Nombre;Capacidad\r\n007;30\r\n', 2],
  ['tabs and CR', 'AULA\tcupos\r007\t30', 2],
  ['a byte-order mark', '\ufeff"name","capacity"\n007,30', 2],
  ['a separator hint', 'sep=;\nname;capacity\n007;30', 3],
  [
    'a title and empty rows',
    '\ufeffAulas, sede Bogotá;\n\nname;capacity\n;\n007;30\n\n',
    5,
  ],
  ['a repeated header', 'name,capacity\nname,capacity\n007,30', 3],
  ['a closing total', 'name,capacity\n007,30\nTOTAL,30', 2],
  ['padding', ' name , capacity \n "007", 30 ', 2],
  ['a code kept as a formula', 'name,capacity\n="007",30', 2],
  ['headers that name nothing', 'List\nwhere;how many\n007;30', 3],
])('reads %s', async (_name, text, row) => {
  expect(await linesOf(text)).toEqual([[row, '007', '30']]);
});

test('keeps an empty first cell among tabs, and counts a quoted line break as one row', async () => {
  expect(await linesOf('name\tcapacity\n"a\nb"\t1\n\t2')).toEqual([
    [2, 'a\nb', '1'],
    [3, '', '2'],
  ]);
});

test('reads the sheet that fits, with its dates, times and numbers', async () => {
  const time = { value: 0.333333333333333, format: 'h:mm' };
  const date = { value: new Date('2027-02-01'), format: 'dd/mm/yyyy' };
  const book = await writeExcelFile([
    { sheet: 'Cover', data: [['Rooms of 2027']] },
    {
      sheet: 'Data',
      data: [['name', 'capacity'], [], ['007', 1.1 * 3, time, date]],
    },
  ]).toArrayBuffer();
  expect(await read(book)).toMatchObject({
    sheetName: 'Data',
    lines: [{ row: 3, cells: ['007', '3.3', '08:00', '2027-02-01'] }],
  });
});

test('says why a file cannot be read', async () => {
  const text = 'name,capacity\nSalón,30';
  expect(await refusal(Buffer.from(text, 'latin1'))).toEqual({
    code: 'not_utf8',
  });
  expect(await refusal(Buffer.from('name,capacity', 'utf16le'))).toEqual({
    code: 'not_utf8',
  });
  expect(await refusal('')).toEqual({ code: 'no_rows' });
  expect(await refusal(`${text}\n"B,2\nC,3`)).toEqual({
    code: 'unclosed_quote',
    row: 3,
  });
  expect(await refusal(`${text}\nB,2`, 1)).toEqual({
    code: 'too_many_rows',
    limit: 1,
  });
  expect(await refusal('PK\x03\x04 cut short')).toEqual({
    code: 'damaged_workbook',
  });
  expect(await refusal(zipSync({ 'a.txt': new Uint8Array(1) }))).toEqual({
    code: 'damaged_workbook',
  });
  expect(
    await refusal(
      zipSync({ 'a.xml': new Uint8Array(33 * 2 ** 20) }, { level: 1 }),
    ),
  ).toEqual({ code: 'workbook_too_large', megabytes: 32 });
});

test.each(['csv', 'xlsx'] as const)(
  'any text written as %s reads back unchanged',
  async format => {
    const text = fc.string({
      unit: fc.constantFrom(...`='+-@",;0ñ<&`),
      minLength: 1,
    });
    const names = [
      '=SUM(A1)',
      "'=x",
      '="007"',
      ...fc.sample(text, { seed: 6, numRuns: 90 }),
    ];
    const rows = names.map(name => ({ name, capacity: 1 }));
    const { content } = await writeSheet({
      name: 'a',
      format,
      language: 'es',
      columns,
      rows,
    });
    expect((await linesOf(content)).map(([, name]) => name)).toEqual(names);
  },
);

test('a column takes its own name before an alias, and a chosen letter before both', () => {
  const match = (chosen?) =>
    Object.fromEntries(
      matchColumns(
        [
          'CODIGO',
          'Código  de la asignatura',
          'asignatura',
          'Nota (100%)',
          'nota',
        ],
        importColumns.results,
        chosen,
      ),
    );
  expect(match()).toEqual({
    studentCode: [0],
    courseCode: [1],
    courseName: [2],
    finalScore: [4],
  });
  expect(match({ finalScore: 'D', courseName: '' })).toMatchObject({
    courseName: [],
    finalScore: [3],
  });
});
