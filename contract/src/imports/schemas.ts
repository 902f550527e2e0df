import { z } from 'zod';
import { explainedReason, flag, id, instant, sheetFormat } from '../core';
import { importKind } from './columns';

/** How much of each a report lists. An import stops looking once it has that many faults. */
export const MAX_LISTED = {
  faults: 1000,
  notes: 500,
  added: 200,
  changed: 200,
};

export const byImportKind = z.object({ kind: importKind });

const importTarget = z
  .object({
    planId: id,
    termId: id,
    /** For someone who directs several programs: the one whose offer it is. */
    programId: id,
    sectionId: id,
  })
  .partial();
export type ImportTarget = z.infer<typeof importTarget>;

export const dateOrder = z.enum(['dmy', 'mdy']);
export type DateOrder = z.infer<typeof dateOrder>;

export const importQuery = importTarget.extend({
  dryRun: flag.default(false),
  /** Columns that their headers do not identify, as `code:A,name:C`. */
  match: z
    .string()
    .max(2000)
    .regex(/^([\w-]+:[A-Z]{0,3}(,|$))*$/)
    .optional(),
  /** How to read a date such as 01/02/2027, when no other in the file settles it. */
  dateOrder: dateOrder.optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

export const templateQuery = importTarget.extend({
  format: sheetFormat.default('xlsx'),
});

const importStatus = z.enum(['running', 'done', 'failed']);
export type ImportStatus = z.infer<typeof importStatus>;

export const importSummary = z.object({
  id,
  kind: importKind,
  fileName: z.string(),
  dryRun: z.boolean(),
  status: importStatus,
  createdAt: instant,
  /** Zero until the file has been read. */
  totalRows: z.int(),
  doneRows: z.int(),
  /** These three count rows, and are zero unless the import is done. */
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});
export type ImportSummary = z.infer<typeof importSummary>;

const sheetLayout = z.object({
  headerRow: z.int(),
  /** The file's columns, each with the first value under it. */
  found: z.array(
    z.object({ letter: z.string(), header: z.string(), sample: z.string() }),
  ),
  /** The kind's columns, each with the file's column that it is read from. */
  expected: z.array(
    z.object({
      key: z.string(),
      name: z.string(),
      required: z.boolean(),
      letter: z.string().nullable(),
    }),
  ),
});
export type SheetLayout = z.infer<typeof sheetLayout>;

const previewedRow = z.object({
  row: z.int(),
  label: z.string(),
  outcome: z.enum(['added', 'changed']),
  values: z.array(
    z.object({
      column: z.string(),
      old: z.string().nullable(),
      new: z.string(),
    }),
  ),
});
export type PreviewedRow = z.infer<typeof previewedRow>;

/** A reason, with its place. One about the whole file has none. */
const importRemark = explainedReason.extend({
  /** As a spreadsheet numbers it. */
  row: z.int().optional(),
  /** Its header in the file. */
  column: z.string().optional(),
  value: z.string().optional(),
});
export type ImportRemark = z.infer<typeof importRemark>;

export const importReport = importSummary.extend({
  layout: sheetLayout.nullable(),
  /** The first rows added, and the first changed. */
  preview: z.array(previewedRow),
  /** What was decided for the importer. It blocks nothing. */
  notes: z.array(importRemark),
  faults: z.array(importRemark),
});
export type ImportReport = z.infer<typeof importReport>;
