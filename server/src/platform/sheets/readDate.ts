import { fold, type DateOrder } from '@aulario/contract';
import { Refusal } from '../refusal';

// prettier-ignore
const MONTHS = [
  /^(ene|jan)/, /^feb/, /^mar(zo|ch)?$/, /^a[bp]r/, /^may/, /^jun/,
  /^jul/, /^(ago|aug)/, /^se[pt]/, /^oct/, /^nov/, /^d[ie]c/,
];
const TIME_OF_DAY = /[t\s]\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
// A year of two digits from here on is in the last century.
const CENTURY_TURN = '50';

function withoutTime(text: string): string {
  return fold(text).replace(TIME_OF_DAY, '');
}

function plainDateOf(year = '', month = '', day = ''): string {
  const century = year < CENTURY_TURN ? '20' : '19';
  return [
    year.length === 2 ? century + year : year,
    month.padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
}

/** The only order in which this date can be read, as day first for 28/08/2024. */
export function evidentOrder(text: string): DateOrder | undefined {
  const [, first, second] = YEAR_LAST.exec(withoutTime(text)) ?? [];
  if (Number(first) > MONTHS.length) {
    return 'dmy';
  }
  return Number(second) > MONTHS.length ? 'mdy' : undefined;
}

function readNamedMonth(date: string): string | undefined {
  const words = date.match(/[a-z]+/g) ?? [];
  const months = words.map(
    word => MONTHS.findIndex(name => name.test(word)) + 1,
  );
  // A weekday goes before the month, and `mar` is also martes.
  const month = months.findLast(Boolean);
  const [first, second, ...more] = date.match(/\d+/g) ?? [];
  if (!month || !first || !second || more.length > 0) {
    return undefined;
  }
  return first.length === 4
    ? plainDateOf(first, String(month), second)
    : plainDateOf(second, String(month), first);
}

/** A date as people write it, as `2027-02-09`. Anything else comes back as it was. */
export function readDate(text: string, fileOrder?: DateOrder): string {
  const date = withoutTime(text);
  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) {
    return plainDateOf(...yearFirst.slice(1).filter(Boolean));
  }
  const [, first, second, year] = YEAR_LAST.exec(date) ?? [];
  if (!year) {
    return readNamedMonth(date) ?? text;
  }
  const order = fileOrder ?? evidentOrder(date);
  if (!order && Number(first) !== Number(second)) {
    throw new Refusal({ code: 'ambiguous_date' });
  }
  return order === 'mdy'
    ? plainDateOf(year, first, second)
    : plainDateOf(year, second, first);
}
