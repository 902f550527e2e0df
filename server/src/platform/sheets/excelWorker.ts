import { stringify } from 'csv-stringify/sync';
import { parentPort, workerData } from 'node:worker_threads';
import readExcelFile from 'read-excel-file/universal';
import { guardFormula } from './formulaGuard';

// The digits that a spreadsheet keeps. Beyond them, 3.3 may be 3.3000000000000003.
const SIGNIFICANT_DIGITS = 15;

/** A time of day is stored as a date before 1900, and may fall a millisecond short. */
function dateOrTime(date: Date): string {
  const stamp = new Date(date.getTime() + 1).toISOString();
  return stamp < '1900' ? stamp.slice(11, 16) : stamp.slice(0, 10);
}

// The thread that readWorkbook starts. It answers with each sheet as CSV.
void readExcelFile(workerData as ArrayBuffer).then(sheets =>
  parentPort?.postMessage(
    sheets.map(({ sheet, data }) => ({
      name: sheet,
      text: stringify(data, {
        cast: {
          string: guardFormula,
          boolean: value => String(value),
          date: dateOrTime,
          number: value =>
            String(Number(value.toPrecision(SIGNIFICANT_DIGITS))),
        },
      }),
    })),
  ),
);
