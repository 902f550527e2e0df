import type { Language, SheetColumn, SheetFormat } from '@aulario/contract';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile, { type Cell } from 'write-excel-file/universal';
import type { FileToSend } from '../http/files';
import { guardFormula } from './formulaGuard';
import { spell, type Written } from './spelling';

export interface Sheet {
  /** The file's name, without its extension. */
  name: string;
  format: SheetFormat;
  language: Language;
  columns: readonly SheetColumn[];
  /** Values as the API gives them, under their columns' keys. */
  rows: readonly object[];
}

const MIME_TYPES: Record<SheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const COLUMN_WIDTH = { min: 12, max: 50, padding: 2 };

function excelCell(value: Written, column?: SheetColumn): Cell {
  if (typeof value !== 'string') {
    return value;
  }
  // The text format keeps leading zeros, and a leading `=`, also once the cell is edited.
  return column?.type === 'date'
    ? { value: new Date(value), format: 'yyyy-mm-dd' }
    : { value, type: String, format: '@' };
}

function toExcel(
  columns: readonly SheetColumn[],
  header: string[],
  lines: Written[][],
): Promise<ArrayBuffer> {
  const widths = header.map((title, place) =>
    lines.reduce(
      (widest, line) => Math.max(widest, String(line[place] ?? '').length),
      Math.max(title.length, COLUMN_WIDTH.min),
    ),
  );
  return writeExcelFile(
    [
      header.map((value): Cell => ({ value, fontWeight: 'bold' })),
      ...lines.map(line =>
        line.map((value, place) => excelCell(value, columns[place])),
      ),
    ],
    {
      stickyRowsCount: 1,
      columns: widths.map(width => ({
        width: Math.min(width + COLUMN_WIDTH.padding, COLUMN_WIDTH.max),
      })),
    },
  ).toArrayBuffer();
}

/** Rows as a spreadsheet that people can read, and that an import reads back unchanged. */
export async function writeSheet({
  name,
  format,
  language,
  columns,
  rows,
}: Sheet): Promise<FileToSend> {
  const header = columns.map(column => column[language]);
  const lines = rows.map(row =>
    columns.map(column =>
      spell((row as Record<string, unknown>)[column.key], column, language),
    ),
  );
  return {
    name: `${name}.${format}`,
    mimeType: MIME_TYPES[format],
    content:
      format === 'xlsx'
        ? Buffer.from(await toExcel(columns, header, lines))
        : Buffer.from(
            stringify([header, ...lines], {
              bom: true,
              cast: { string: guardFormula },
            }),
          ),
  };
}
