import { writeLongSheet } from './writeLongSheet';
import { writeSheet } from './writeSheet';

const sheetOf = length =>
  ({
    name: 'Numbers',
    format: 'csv',
    language: 'en',
    columns: [{ key: 'n', es: 'Número', en: 'Number' }],
    rows: Array.from({ length }, (_, n) => ({ n })),
  }) as const;

test('writes one long sheet at a time, and short ones meanwhile', async () => {
  const [long, short] = [sheetOf(1000), sheetOf(10)];
  const writing = writeLongSheet(long);
  await expect(writeLongSheet(long)).rejects.toMatchObject({
    reasons: [{ code: 'unavailable' }],
  });
  expect(await writeLongSheet(short)).toEqual(await writeSheet(short));
  expect(await writing).toEqual(await writeSheet(long));
  expect(await writeLongSheet(long)).toEqual(await writing);
});
