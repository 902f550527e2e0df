import {
  importRules,
  inBothLanguages,
  readableColumns,
  type InBothLanguages,
} from '@aulario/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../platform/database/connections';
import { Refusal } from '../platform/refusal';
import { readSheet, type Line } from '../platform/sheets/readSheet';
import type { ImportOrder } from './definition';
import { destinationOf } from './destination';
import { kinds } from './kinds';
import { MatchedSheet } from './matchedSheet';
import { planBatch, type Run } from './planBatch';
import type { Tally } from './tally';
import { writeSteps } from './writeSteps';

const LINES_PER_BATCH = 5000;
// Each takes a place in PostgreSQL's lock table, which all requests share: 6,400 places by default.
const MAX_STUDENTS_LOCKED = 2000;
const IMPORTED_FROM: InBothLanguages<string> = {
  en: 'Imported from',
  es: 'Importado de',
};

/** Rows about one record share a batch, so a repeat is found without remembering the whole file. */
async function batchesOf(
  lines: Line[],
  { kind, sheet }: Run,
): Promise<Line[][]> {
  const groups = new Map<string, Line[]>();
  for (const [index, line] of lines.entries()) {
    if (index % LINES_PER_BATCH === 0) {
      await nextTurn();
    }
    const key = sheet.keyOf(line, kind.together ?? kind.identity);
    if (!groups.get(key)?.push(line)) {
      groups.set(key, [line]);
    }
  }
  let batch: Line[] = [];
  const batches = [batch];
  for (const group of groups.values()) {
    if (batch.length >= LINES_PER_BATCH) {
      batches.push((batch = []));
    }
    group.forEach(line => batch.push(line));
  }
  return batches;
}

async function applyLines(lines: Line[], run: Run): Promise<void> {
  const { kind, tally } = run;
  let studentsLocked = 0;
  for (const batch of await batchesOf(lines, run)) {
    if (tally.isFull) {
      return;
    }
    const steps = await planBatch(batch, run);
    studentsLocked += new Set(steps.flatMap(step => step.locksStudent ?? []))
      .size;
    if (studentsLocked > MAX_STUDENTS_LOCKED) {
      throw new Refusal({
        code: 'too_many_students_changed',
        limit: MAX_STUDENTS_LOCKED,
      });
    }
    tally.counts.doneRows += batch.length - steps.length;
    while (steps.length > 0) {
      const some = steps.splice(0, kind.rowsPerWrite);
      await writeSteps(some, run);
      tally.counts.doneRows += some.length;
    }
  }
}

/** Writes every sound row of the file, and tallies the faults. The caller decides whether to commit. */
export async function applyFile(
  db: Database,
  order: ImportOrder,
  tally: Tally,
): Promise<void> {
  const { file, language } = order;
  const kind = kinds[order.kind];
  const context = {
    ...destinationOf(db, order.kind, order),
    reason: `${IMPORTED_FROM[language]} ${file.name}`,
  };
  const ownColumns = await kind.ownColumns?.(context);
  const columns = [...readableColumns(order.kind), ...(ownColumns ?? [])];
  const table = await readSheet(
    file.content,
    columns,
    importRules[order.kind].maxRows,
  );
  const sheet = new MatchedSheet(table, columns, kind, order);

  tally.counts.totalRows = table.lines.length;
  tally.findings.layout = inBothLanguages(each => sheet.layout(each));
  if (table.sheetName) {
    tally.note({ code: 'one_sheet_read', sheet: table.sheetName });
  }
  tally.fault(sheet.headerFaults());
  if (ownColumns?.every(({ key }) => !sheet.has(key))) {
    tally.fault([{ code: 'no_score_columns' }]);
  }
  if (!tally.hasFaults) {
    await kind.open?.(context);
    await applyLines(table.lines, { kind, sheet, context, tally });
  }
}
