import { inBothLanguages, type SheetColumn } from '@aulario/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../platform/refusal';
import type { Line } from '../platform/sheets/readSheet';
import { inWords } from '../platform/sheets/spelling';
import type { ImportContext, KindDefinition, Step } from './definition';
import { reasonsIn, type MatchedSheet } from './matchedSheet';
import type { DescribedRow, Tally } from './tally';

/** An import under way. */
export interface Run {
  kind: KindDefinition;
  sheet: MatchedSheet;
  context: ImportContext;
  tally: Tally;
}

export type PlacedStep = Step<unknown> & { line: Line };

const LINES_PER_TURN = 500;

function isSame(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

function valueIn(values: object | undefined, { key }: SheetColumn): unknown {
  return (values as Record<string, unknown> | undefined)?.[key];
}

/** A refused line becomes its faults, and the others go on. Other requests get their turns too. */
async function forEachLine<Item extends { line: Line }>(
  items: Item[],
  { sheet, tally }: Run,
  handle: (item: Item) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index % LINES_PER_TURN === 0) {
      await nextTurn();
    }
    try {
      handle(item);
    } catch (error) {
      tally.fault(
        reasonsIn(error).map(reason => sheet.place(reason, item.line)),
      );
    }
  }
}

/** The valid rows, each once. */
async function readRows(
  lines: Line[],
  run: Run,
): Promise<{ line: Line; row: unknown }[]> {
  const { kind, sheet, tally } = run;
  const rows = new Map<string, { line: Line; row: unknown }>();
  await forEachLine(
    lines.map(line => ({ line })),
    run,
    ({ line }) => {
      if (sheet.spillsOver(line)) {
        return tally.fault([{ code: 'extra_cells', row: line.row }]);
      }
      const row = sheet.read(line);
      const key = sheet.keyOf(line, kind.identity);
      const first = rows.get(key);
      if (!first) {
        rows.set(key, { line, row });
      } else if (isSame(first.row, row)) {
        tally.counts.unchanged++;
        tally.note(sheet.place({ code: 'same_row_again' }, line));
      } else {
        throw new Refusal({ code: 'row_repeated', firstRow: first.line.row });
      }
    },
  );
  return [...rows.values()];
}

/** Counts a step, and says whether it has anything to write. */
function weigh(step: PlacedStep, { sheet, tally }: Run): boolean {
  const { line, label, before, after, write, notes = [] } = step;
  const differing = sheet.columns.filter(column => {
    const value = valueIn(after, column);
    return (
      value !== undefined && !(before && isSame(value, valueIn(before, column)))
    );
  });
  if (before && differing.length === 0) {
    tally.counts.unchanged++;
    return false;
  }

  const describe = (): DescribedRow => ({
    row: line.row,
    label,
    values: inBothLanguages(language =>
      differing.map(column => ({
        column: column[language],
        old: inWords(valueIn(before, column), column, language),
        new: inWords(valueIn(after, column), column, language) ?? '',
      })),
    ),
  });
  tally.count(before ? 'changed' : 'added', write ? describe : undefined);
  notes.forEach(note => note && tally.note(sheet.place({ ...note }, line)));
  return Boolean(write);
}

/** Checks lines against the rules and the records, and gives those that change something. */
export async function planBatch(
  lines: Line[],
  run: Run,
): Promise<PlacedStep[]> {
  const rows = await readRows(lines, run);
  const stepOf = await run.kind.plan(
    rows.map(({ row }) => row),
    run.context,
  );
  const steps: PlacedStep[] = [];
  await forEachLine(rows, run, ({ line, row }) => {
    const step = { line, ...stepOf(row) };
    if (weigh(step, run)) {
      steps.push(step);
    }
  });
  return steps;
}
