import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';

export const bytesOf = file => Buffer.from(file.base64, 'base64');

/** A downloaded file's rows, the header first. */
export const cellsOf = async file =>
  file.name.endsWith('.csv')
    ? parse(bytesOf(file), { bom: true })
    : readSheet(bytesOf(file));
