import {
  MAX_IMPORT_FAULTS,
  type PreviewedRow,
  type Reason,
  type SheetLayout,
} from '@aulario/contract';

export interface Findings {
  layout: SheetLayout | null;
  preview: PreviewedRow[];
  notes: Reason[];
  faults: Reason[];
}

const ROWS_PREVIEWED = 200;
const MAX_NOTES = 500;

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
    return this.findings.faults.length >= MAX_IMPORT_FAULTS;
  }

  fault(reasons: readonly Reason[]): void {
    const { faults } = this.findings;
    faults.push(...reasons.slice(0, MAX_IMPORT_FAULTS - faults.length));
  }

  note(reason: Reason): void {
    if (this.findings.notes.length < MAX_NOTES) {
      this.findings.notes.push(reason);
    }
  }

  count(
    outcome: PreviewedRow['outcome'],
    describe?: () => Omit<PreviewedRow, 'outcome'>,
  ): void {
    if (this.counts[outcome]++ < ROWS_PREVIEWED && describe) {
      this.findings.preview.push({ outcome, ...describe() });
    }
  }
}
