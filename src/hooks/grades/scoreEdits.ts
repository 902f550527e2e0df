import {
  FULL_WEIGHT,
  parseNumber,
  score as scoreSchema,
  totalWeight,
  validate,
  type Assessment,
  type GradeBook,
  type GradeBookSummary,
  type Reason,
  type RosterEntry,
  type ScoreEntry,
  type WeightedScore,
} from '@aulario/contract';

/** What is typed in a score's box and not yet saved. */
export interface Edit {
  text: string;
  /** Null for a blank, and for text with a fault. */
  score: number | null;
  fault?: Reason;
  /** The saved score when typing began, however often the book is read again. */
  lastSeen: number | null;
}

/** By assessment. A row's object changes only when its own box does, so others are not redrawn. */
export type RowEdits = Partial<Record<string, Edit>>;
export type Edits = Partial<Record<string, RowEdits>>;
export type Cell = Pick<ScoreEntry, 'enrollmentId' | 'assessmentId'>;

const typedScore = scoreSchema.nullable();

export function isGradable({ state }: GradeBookSummary): boolean {
  return state === 'open' || state === 'reopened';
}

function withEdit(
  edits: Edits,
  { enrollmentId, assessmentId }: Cell,
  change: (edit?: Edit) => Edit | undefined,
): Edits {
  const row = edits[enrollmentId];
  return {
    ...edits,
    [enrollmentId]: { ...row, [assessmentId]: change(row?.[assessmentId]) },
  };
}

export function withTyped(
  edits: Edits,
  { enrollmentId, scores }: RosterEntry,
  assessmentId: string,
  text: string,
): Edits {
  const checked = validate(typedScore, parseNumber(text));
  return withEdit(edits, { enrollmentId, assessmentId }, earlier => ({
    text,
    score: checked.faults ? null : checked.value,
    fault: checked.faults?.[0],
    lastSeen: earlier ? earlier.lastSeen : (scores[assessmentId] ?? null),
  }));
}

/** Takes note of scores that the server holds. What was typed over them meanwhile stays. */
export function withSeen(edits: Edits, seen: readonly ScoreEntry[]): Edits {
  return seen.reduce(
    (all, { score, ...cell }) =>
      withEdit(all, cell, edit =>
        edit && (edit.fault || edit.score !== score)
          ? { ...edit, lastSeen: score }
          : undefined,
      ),
    edits,
  );
}

export function without(edits: Edits, cells: readonly Cell[]): Edits {
  return cells.reduce(
    (all, cell) => withEdit(all, cell, () => undefined),
    edits,
  );
}

export interface Unsaved {
  entries: ScoreEntry[];
  faulty: { student: string; assessment: string }[];
}

export function unsavedIn(book: GradeBook, edits: Edits): Unsaved {
  const unsaved: Unsaved = { entries: [], faulty: [] };
  for (const { enrollmentId, fullName, scores } of book.roster) {
    for (const { id: assessmentId, name } of book.assessments) {
      const edit = edits[enrollmentId]?.[assessmentId];
      if (edit?.fault) {
        unsaved.faulty.push({ student: fullName, assessment: name });
      } else if (edit && edit.score !== (scores[assessmentId] ?? null)) {
        const { score, lastSeen } = edit;
        unsaved.entries.push({ enrollmentId, assessmentId, score, lastSeen });
      }
    }
  }
  return unsaved;
}

/** A student's scores as they stand on screen. */
export function scoresOf(
  student: RosterEntry,
  assessments: readonly Assessment[],
  edits?: RowEdits,
): WeightedScore[] {
  return assessments.map(({ id, weight }) => {
    const edit = edits?.[id];
    return { weight, score: edit ? edit.score : (student.scores[id] ?? null) };
  });
}

export function studentsWithBlanks(
  roster: readonly RosterEntry[],
  assessments: readonly Assessment[],
  edits: Edits,
): RosterEntry[] {
  return roster.filter(student =>
    scoresOf(student, assessments, edits[student.enrollmentId]).some(
      ({ score }) => score === null,
    ),
  );
}

/** What the server would refuse a submission for, so that nobody confirms one in vain. */
export function submissionBlocker(
  { roster, assessments }: GradeBook,
  edits: Edits,
): Reason | undefined {
  if (totalWeight(assessments) !== FULL_WEIGHT) {
    return { code: 'weights_total' };
  }
  if (roster.length === 0) {
    return { code: 'nobody_to_grade' };
  }
  const students = studentsWithBlanks(roster, assessments, edits).map(
    student => student.fullName,
  );
  return students.length > 0 ? { code: 'missing_scores', students } : undefined;
}
