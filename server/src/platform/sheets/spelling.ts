import {
  clockTime,
  fold,
  LIST_SEPARATOR,
  longDate,
  type Language,
  type SheetColumn,
  type Spelling,
} from '@aulario/contract';

export type Written = string | number | null;

/** Where a cell has a bar, only bars separate, so that a name may hold a comma. */
export function itemsIn(cell: string): string[] {
  return cell
    .split(cell.includes('|') ? '|' : /[,;/\n]/)
    .map(item => item.trim())
    .filter(Boolean);
}

/** A value of the API as a cell holds it. */
export function spell(
  value: unknown,
  column: SheetColumn,
  language: Language,
): Written {
  if (value === null || value === undefined) {
    return null;
  }
  if (Array.isArray(value)) {
    const cell = value
      .map(each => spell(each, column, language))
      .join(LIST_SEPARATOR);
    return itemsIn(cell).length > value.length ? cell + LIST_SEPARATOR : cell;
  }
  if (typeof value === 'number' && !column.words) {
    return column.type === 'time' ? clockTime(value) : value;
  }
  return column.words?.[String(value)]?.[language] ?? String(value);
}

/** A value of the API as a person reads it: `3,5` in Spanish, and a date with its month's name. */
export function inWords(
  value: unknown,
  column: SheetColumn,
  language: Language,
): string | null {
  if (Array.isArray(value)) {
    return value.map(each => inWords(each, column, language)).join(', ');
  }
  const written = spell(value, column, language);
  if (typeof written === 'number') {
    return written.toLocaleString(language);
  }
  return written && column.type === 'date'
    ? longDate(written, language)
    : written;
}

/** What is left of a name without case, accents, spacing, Spanish articles or a closing `(30%)`. */
export function gistOf(name: string): string {
  return fold(name)
    .replace(/[\s(]\d{1,3}([.,]\d+)? ?%\)?$/, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => !['de', 'del', 'la'].includes(word))
    .join('');
}

/** The surest first. */
export function namesOf(
  key: string,
  { es, en, aliases = [] }: Spelling,
): string[] {
  return [es, en, key, ...aliases];
}
