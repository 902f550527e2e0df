import type {
  Assessment,
  GradeBook,
  GradeBookSummary,
  ScoreEntry,
} from '@aulario/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../platform/database/connections';
import { rowsOfFunction } from '../platform/database/functions';
import { readRecord, selectView } from '../platform/database/records';
import type { DB } from '../platform/database/tables';

export const GRADE_BOOKS = 'gradeBookDetails';

export function selectGradeBooks(
  db: Database,
): ReturnType<typeof selectView<GradeBookSummary>> {
  return selectView<GradeBookSummary>(db, GRADE_BOOKS);
}

export function selectAssessments(
  db: Database,
): SelectQueryBuilder<DB, 'assessments', Assessment> {
  return db
    .selectFrom('assessments')
    .select(['id', 'sectionId', 'name', 'weight', 'released']);
}

export function readAssessments(
  db: Database,
  sectionId: string,
): Promise<Assessment[]> {
  return selectAssessments(db)
    .where('sectionId', '=', sectionId)
    .orderBy('position')
    .execute();
}

export async function readGradeBook(
  db: Database,
  sectionId: string,
): Promise<GradeBook> {
  return {
    ...(await readRecord<GradeBookSummary>(db, GRADE_BOOKS, sectionId)),
    assessments: await readAssessments(db, sectionId),
    roster: await rowsOfFunction(db, 'grade_roster', sectionId),
  };
}

/** Those of `app.save_scores`. */
export function savingArguments(
  sectionId: string,
  scores: ScoreEntry[],
): unknown[] {
  return [
    sectionId,
    scores.map(entry => entry.enrollmentId),
    scores.map(entry => entry.assessmentId),
    scores.map(entry => entry.score),
    scores.map(entry => entry.lastSeen !== undefined),
    scores.map(entry => entry.lastSeen),
  ];
}
