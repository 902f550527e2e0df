import {
  inBothLanguages,
  parseClockTime,
  parseNumber,
  type DateOrder,
  type SheetColumn,
} from '@aulario/contract';
import { Refusal } from '../refusal';
import { readDate } from './readDate';
import { gistOf, itemsIn, namesOf } from './spelling';

/** Gives a cell's value as the API takes it, or undefined for a blank. It may throw a Refusal. */
export type CellReader = (text: string) => unknown;

const BLANK = /^[-–—]?$/;
const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;
const ZERO_DECIMAL = /^(\d{4,})\.0$/;
const ZERO_SECONDS = /(?<=:\d\d):00/;

function readNumber(text: string): number | null {
  return SCIENTIFIC.test(text)
    ? Number(text.replace(',', '.'))
    : parseNumber(text);
}

/** A code or a document that was taken for a number may have gained a decimal, or lost its digits. */
function readText(text: string): string {
  if (SCIENTIFIC.test(text)) {
    throw new Refusal({ code: 'digits_lost' });
  }
  return text.replace(ZERO_DECIMAL, '$1');
}

function wordReader(words: NonNullable<SheetColumn['words']>): CellReader {
  const values = new Map(
    Object.entries(words).flatMap(([value, spelling]) =>
      namesOf(value, spelling).map(name => [gistOf(name), value]),
    ),
  );
  const listed = inBothLanguages(language =>
    Object.values(words)
      .map(spelling => spelling[language])
      .join(', '),
  );
  return text => {
    const value = values.get(gistOf(String(readNumber(text) || text)));
    if (!value) {
      throw new Refusal({ code: 'unknown_word', words: listed });
    }
    return value;
  };
}

function valueReader(
  { type, words }: SheetColumn,
  order?: DateOrder,
): CellReader {
  switch (type) {
    case 'number':
      return readNumber;
    case 'date':
      return text => readDate(text, order);
    case 'time':
      return text => parseClockTime(text.replace(ZERO_SECONDS, ''));
    default:
      return words ? wordReader(words) : readText;
  }
}

export function cellReader(column: SheetColumn, order?: DateOrder): CellReader {
  const read = valueReader(column, order);
  return text => {
    if (BLANK.test(text)) {
      return undefined;
    }
    return column.list ? itemsIn(text).map(read) : read(text);
  };
}
