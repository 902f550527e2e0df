import {
  columnLetter,
  type ColumnMatches,
  type SheetColumn,
} from '@aulario/contract';
import { gistOf, namesOf } from './spelling';

/** For each key, the positions of the headers that name it: one, unless the file is unclear. */
export function matchColumns(
  headers: readonly string[],
  columns: readonly SheetColumn[],
  chosen: ColumnMatches = {},
): Map<string, number[]> {
  const titles = headers.map((text, position) => ({
    text,
    position,
    gist: gistOf(text),
  }));
  const found = new Map<string, number[]>();
  const taken = new Set<number>();

  function take(key: string, matching: typeof titles): void {
    const positions = matching.map(({ position }) => position);
    found.set(key, positions);
    positions.forEach(position => taken.add(position));
  }

  for (const { key } of columns.filter(column => column.key in chosen)) {
    take(
      key,
      titles.filter(({ position }) => columnLetter(position) === chosen[key]),
    );
  }

  // Every column's own name goes before any column's alias.
  const names = columns
    .flatMap(({ key, ...spelling }) =>
      namesOf(key, spelling).map((name, rank) => ({ key, name, rank })),
    )
    .sort((a, b) => a.rank - b.rank);
  for (const { key, name } of names) {
    const gist = gistOf(name);
    const alike = titles.filter(
      title => title.text && title.gist === gist && !taken.has(title.position),
    );
    const exact = alike.filter(({ text }) => text === name);
    if (alike.length > 0 && !found.has(key)) {
      take(key, exact.length > 0 ? exact : alike);
    }
  }
  return found;
}
