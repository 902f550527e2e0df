import { groupRemarks, rowRanges } from './groupRemarks';

it('says once what holds for one value in many rows', () => {
  const remarks = ['2025-2', '2025-2', '1999', '2025-2'].map((value, at) => ({
    code: 'unknown_term',
    detail: 'No term has this name',
    row: at + 2,
    value,
  }));
  expect(
    groupRemarks(remarks).map(({ value, rows }) => [value, rowRanges(rows)]),
  ).toEqual([
    ['2025-2', '2–3, 5'],
    ['1999', '4'],
  ]);
});
