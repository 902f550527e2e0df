import { z } from 'zod';
import type { InBothLanguages } from './language';

export const sheetFormat = z.enum(['xlsx', 'csv']);
export type SheetFormat = z.infer<typeof sheetFormat>;

/** How something is written in each language, and what else people call it. */
export type Spelling = InBothLanguages<string> & {
  aliases?: readonly string[];
};

/** A column of a spreadsheet. Its `es` and `en` are its header. */
export interface SheetColumn extends Spelling {
  key: string;
  /** Text when left out. A `time` is held as minutes after midnight. */
  type?: 'number' | 'date' | 'time';
  /** The values that a cell may hold, each with its spelling. */
  words?: Record<string, Spelling>;
  /** A cell holds several values. */
  list?: true;
}

export const LIST_SEPARATOR = ' | ';
