import {
  MAX_LISTED,
  type InBothLanguages,
  type PreviewedRow,
  type Reason,
  type SheetLayout,
} from '@aulario/contract';

/** A reason, with the header of the column that it is about. */
export type Remark = Reason & { headers?: InBothLanguages<string> };

export type DescribedRow = Pick<PreviewedRow, 'row' | 'label'> & {
  values: InBothLanguages<PreviewedRow['values']>;
};

/** As they are stored, for a reader in either language. */
export interface Findings {
  layout: InBothLanguages<SheetLayout> | null;
  preview: (DescribedRow & Pick<PreviewedRow, 'outcome'>)[];
  notes: Remark[];
  faults: Remark[];
}

export function noFindings(): Findings {
  return { layout: null, preview: [], notes: [], faults: [] };
}

/** What an import has done and found so far. */
export class Tally {
  readonly counts = {
    totalRows: 0,
    doneRows: 0,
    added: 0,
    changed: 0,
    unchanged: 0,
  };
  readonly findings = noFindings();

  get hasFaults(): boolean {
    return this.findings.faults.length > 0;
  }

  get isFull(): boolean {
    return this.findings.faults.length >= MAX_LISTED.faults;
  }

  fault(reasons: readonly Reason[]): void {
    const { faults } = this.findings;
    faults.push(...reasons.slice(0, MAX_LISTED.faults - faults.length));
  }

  note(reason: Reason): void {
    if (this.findings.notes.length < MAX_LISTED.notes) {
      this.findings.notes.push(reason);
    }
  }

  count(outcome: PreviewedRow['outcome'], describe?: () => DescribedRow): void {
    if (this.counts[outcome]++ < MAX_LISTED[outcome] && describe) {
      this.findings.preview.push({ outcome, ...describe() });
    }
  }
}
