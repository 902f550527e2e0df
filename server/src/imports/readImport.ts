import {
  explainReason,
  type ImportRemark,
  type ImportReport,
  type ImportSummary,
  type Language,
} from '@aulario/contract';
import type { Database } from '../platform/database/connections';
import { readRecord } from '../platform/database/records';
import { noFindings, type Findings, type Remark } from './tally';

export type StoredImport = ImportSummary & {
  userId: string;
  findings: Partial<Findings>;
};

function byRow<Item extends { row?: number }>(items: Item[]): Item[] {
  return items.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
}

export async function readImport(
  db: Database,
  id: string,
  language: Language,
): Promise<ImportReport> {
  const {
    userId: _userId,
    findings,
    ...summary
  } = await readRecord<StoredImport>(db, 'importDetails', id);
  const { layout, preview, notes, faults } = { ...noFindings(), ...findings };
  const explain = (remarks: Remark[]): ImportRemark[] =>
    byRow<ImportRemark>(
      remarks.map(({ headers, ...reason }) => ({
        ...explainReason(reason, language),
        column: headers?.[language],
      })),
    );
  return {
    ...summary,
    layout: layout?.[language] ?? null,
    preview: byRow(preview).map(row => ({
      ...row,
      values: row.values[language],
    })),
    notes: explain(notes),
    faults: explain(faults),
  };
}
