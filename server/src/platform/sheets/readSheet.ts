import type { SheetColumn } from '@aulario/contract';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal } from '../refusal';
import { unguardFormula } from './formulaGuard';
import { matchColumns } from './matchColumns';
import { isWorkbook, readWorkbook } from './readWorkbook';

export interface Line {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table {
  /** Given when the workbook has other sheets too. */
  sheetName?: string;
  header: Line;
  lines: Line[];
}

type Source = Pick<Table, 'sheetName'> & { content: Buffer };

/** A line that may be the header, with all that follows it. */
type Opening = Omit<Table, 'lines'> & { delimiter: string; rest: Buffer };

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD = { bytes: 32_768, rows: 30, columns: 200, sheets: 20 };
const CHUNK_BYTES = 16_384;
// A spreadsheet may save every row that it has, however empty.
const SPREADSHEET_ROWS = 1_048_576;
const TOTAL = /^total(es|s)?:?$/i;
const CSV: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

function clean(cell: string): string {
  // `="007"` is how some systems keep a code's leading zeros.
  return unguardFormula(cell.trim().replace(/^="(\d+)"$/, '$1'));
}

async function sourcesIn(content: Buffer): Promise<Source[]> {
  const sources = isWorkbook(content)
    ? (await readWorkbook(content)).map(({ name, text }, _place, all) => ({
        sheetName: all.length > 1 ? name : undefined,
        content: Buffer.from(text),
      }))
    : [{ content }];
  if (sources.some(each => !isUtf8(each.content) || each.content.includes(0))) {
    throw new Refusal({ code: 'not_utf8' });
  }
  return sources.slice(0, HEAD.sheets);
}

function openingsOf({ sheetName, content }: Source): Opening[] {
  return DELIMITERS.flatMap(delimiter => {
    const records = parseAtOnce(content.subarray(0, HEAD.bytes), {
      ...CSV,
      delimiter,
      info: true,
      to: HEAD.rows,
      skip_records_with_error: true,
    }) as unknown as { record: string[]; info: Info }[];
    return records.map(({ record, info }) => ({
      sheetName,
      delimiter,
      header: {
        row: info.records,
        cells: record.slice(0, HEAD.columns).map(clean),
      },
      rest: content.subarray(info.bytes),
    }));
  });
}

/** The header is the first line to name the most columns, or else the first of the widest. */
async function findHeader(
  sources: Source[],
  columns: readonly SheetColumn[],
): Promise<Opening | undefined> {
  let best: { opening?: Opening; merit: number } = { merit: 0 };
  for (const source of sources) {
    await nextTurn();
    for (const opening of openingsOf(source)) {
      const { cells } = opening.header;
      const merit =
        matchColumns(cells, columns).size * HEAD.columns +
        cells.filter(Boolean).length;
      best = merit > best.merit ? { opening, merit } : best;
    }
  }
  return best.opening;
}

/** Other requests get their turn between chunks. */
async function* chunksOf(content: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < content.length; start += CHUNK_BYTES) {
    yield await nextTurn(content.subarray(start, start + CHUNK_BYTES));
  }
}

async function readLines(
  { header, delimiter, rest }: Opening,
  maxRows: number,
): Promise<Line[]> {
  const records = Readable.from(chunksOf(rest)).pipe(
    parse({ ...CSV, delimiter }),
  );
  const lines: Line[] = [];
  let { row } = header;
  try {
    for await (const record of records as AsyncIterable<string[]>) {
      row++;
      const cells = record.slice(0, HEAD.columns).map(clean);
      // This skips an empty row, and also the header repeated on each page.
      if (
        cells.some((cell, position) => cell && cell !== header.cells[position])
      ) {
        lines.push({ row, cells });
      }
      if (lines.length > maxRows || row > SPREADSHEET_ROWS) {
        throw new Refusal({ code: 'too_many_rows', limit: maxRows });
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal([
          {
            code: 'unclosed_quote',
            row: header.row + records.info.records + 1,
          },
        ])
      : error;
  }
  const endsInTotal = TOTAL.test(lines.at(-1)?.cells.find(Boolean) ?? '');
  return endsInTotal ? lines.slice(0, -1) : lines;
}

/** The table in a CSV or xlsx file as people save them, with every cell as text. */
export async function readSheet(
  content: Buffer,
  columns: readonly SheetColumn[],
  maxRows: number,
): Promise<Table> {
  const opening = await findHeader(await sourcesIn(content), columns);
  const lines = opening ? await readLines(opening, maxRows) : [];
  if (!opening || lines.length === 0) {
    throw new Refusal({ code: 'no_rows' });
  }
  return { sheetName: opening.sheetName, header: opening.header, lines };
}
