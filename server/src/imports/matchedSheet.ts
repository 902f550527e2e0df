import {
  columnLetter,
  fieldOf,
  fold,
  inBothLanguages,
  readMatches,
  validate,
  type DateOrder,
  type Language,
  type Reason,
  type SheetColumn,
  type SheetLayout,
} from '@aulario/contract';
import { Refusal } from '../platform/refusal';
import { matchColumns } from '../platform/sheets/matchColumns';
import { cellReader, type CellReader } from '../platform/sheets/readCell';
import { evidentOrder } from '../platform/sheets/readDate';
import type { Line, Table } from '../platform/sheets/readSheet';
import type { ImportOrder, KindDefinition } from './definition';
import type { Remark } from './tally';

const SAMPLED_LINES = 50;

/** Cut between characters, since the database refuses half of one. */
function excerpt(text = ''): string {
  return /^.{0,80}/su.exec(text)?.[0] ?? '';
}

export function reasonsIn(error: unknown): readonly Reason[] {
  if (error instanceof Refusal) {
    return error.reasons;
  }
  throw error;
}

/** A file's table, seen through the columns of its kind. */
export class MatchedSheet {
  private readonly positions: Map<string, number[]>;
  private readonly readers: [string, CellReader][];

  constructor(
    private readonly table: Table,
    readonly columns: readonly SheetColumn[],
    private readonly kind: KindDefinition,
    order: Pick<ImportOrder, 'match' | 'dateOrder'>,
  ) {
    this.positions = matchColumns(
      table.header.cells,
      columns,
      readMatches(order.match),
    );
    const matched = columns.filter(({ key }) => this.has(key));
    const dateOrder = order.dateOrder ?? this.onlyDateOrder(matched);
    this.readers = matched.map(column => [
      column.key,
      cellReader(column, dateOrder),
    ]);
  }

  has(key: string): boolean {
    return this.positions.get(key)?.length === 1;
  }

  layout(language: Language): SheetLayout {
    const { header, lines } = this.table;
    const sampled = lines.slice(0, SAMPLED_LINES);
    return {
      headerRow: header.row,
      found: header.cells
        .map((text, position) => ({
          letter: columnLetter(position),
          header: excerpt(text),
          sample: excerpt(
            sampled.map(({ cells }) => cells[position]).find(Boolean),
          ),
        }))
        .filter(column => column.header || column.sample),
      expected: this.columns.map(({ key, ...names }) => ({
        key,
        name: names[language],
        required: this.isRequired(key),
        letter: this.has(key) ? columnLetter(this.positionOf(key)) : null,
      })),
    };
  }

  headerFaults(): Reason[] {
    return this.columns.flatMap(({ key }) => {
      const count = this.positions.get(key)?.length ?? 0;
      const code = count > 1 ? 'column_repeated' : 'column_missing';
      const isFaulty = count > 1 || (count === 0 && this.isRequired(key));
      return isFaulty
        ? this.place({ code, field: key }, this.table.header)
        : [];
    });
  }

  /** As when `3,5` is not quoted, which shifts every later cell. */
  spillsOver({ cells }: Line): boolean {
    return cells.slice(this.table.header.cells.length).some(Boolean);
  }

  /** Equal for lines that agree in these columns. */
  keyOf(line: Line, keys: readonly string[]): string {
    return fold(keys.map(key => this.cell(line, key)).join('\n'));
  }

  /** The line as its kind's row, or a Refusal with every faulty cell. */
  read(line: Line): unknown {
    const values: Record<string, unknown> = {};
    const unread: Reason[] = [];
    for (const [field, read] of this.readers) {
      try {
        values[field] = read(this.cell(line, field));
      } catch (error) {
        unread.push(...reasonsIn(error).map(reason => ({ ...reason, field })));
      }
    }
    const result = validate(this.kind.row, values);
    if (result.faults || unread.length > 0) {
      const invalid = (result.faults ?? []).filter(({ field }) =>
        unread.every(other => other.field !== field),
      );
      throw new Refusal([...unread, ...invalid]);
    }
    return result.value;
  }

  /** The reason, with the row, the column and the cell that it is about. */
  place(reason: Reason, line: Line): Remark {
    const column = this.columnBehind(reason);
    const field = column?.key ?? '';
    return {
      ...reason,
      field,
      row: line.row,
      headers: inBothLanguages(language =>
        excerpt(this.cell(this.table.header, field) || column?.[language]),
      ),
      value: excerpt(this.cell(line, field)),
    };
  }

  private columnBehind(reason: Reason): SheetColumn | undefined {
    const blame: Partial<Record<string, string>> = this.kind.blame ?? {};
    return [
      blame[reason.code],
      fieldOf(reason)?.split('.')[0],
      ...this.kind.identity.filter(key => this.has(key)),
    ]
      .map(key => this.columns.find(column => column.key === key))
      .find(Boolean);
  }

  private positionOf(key: string): number {
    return this.positions.get(key)?.[0] ?? -1;
  }

  private cell({ cells }: Line, key: string): string {
    return cells[this.positionOf(key)] ?? '';
  }

  private isRequired(key: string): boolean {
    const { row, needs = [] } = this.kind;
    return (
      needs.includes(key) ||
      row.shape[key]?.safeParse(undefined).success === false
    );
  }

  /** One date such as 28/08/2024 settles how the file's others are read, unless another disagrees. */
  private onlyDateOrder(matched: SheetColumn[]): DateOrder | undefined {
    const dates = matched
      .filter(({ type }) => type === 'date')
      .flatMap(({ key }) => this.table.lines.map(line => this.cell(line, key)));
    const [order, rival] = new Set(
      [...new Set(dates)].flatMap(date => evidentOrder(date) ?? []),
    );
    return rival ? undefined : order;
  }
}
