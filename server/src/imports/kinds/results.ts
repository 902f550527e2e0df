import { newRecognisedResult, shortCode, termFields } from '@aulario/contract';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connections';
import { callFunction } from '../../platform/database/functions';
import { defineKind } from '../definition';
import { recordFinder } from './knownRecords';
import { isAmong, refuse, termFinder } from './lookups';

interface Attempt {
  recordId: string;
  termId: string;
  courseCode: string;
}

function keyOf({ recordId, termId, courseCode }: Attempt): string {
  return recordId + termId + courseCode;
}

async function resultsOf(
  db: Database,
  recordIds: (string | undefined)[],
): Promise<Map<string, { id: string; finalScore: number | null }>> {
  const known = await db
    .selectFrom('courseResults')
    .select(['id', 'recordId', 'termId', 'courseCode', 'finalScore'])
    .where(isAmong('recordId', recordIds))
    .execute();
  return new Map(known.map(result => [keyOf(result), result]));
}

export const results = defineKind({
  row: newRecognisedResult
    .omit({ termId: true, reason: true })
    .extend({ studentCode: shortCode, term: termFields.shape.name }),
  // Without it, every result would be taken for a pass.
  needs: ['finalScore'],
  identity: ['courseCode', 'studentCode', 'term'],
  // So that each student gets one notice, and one entry in the log.
  together: ['studentCode'],
  rowsPerWrite: 10_000,
  blame: { own_record: 'studentCode', graded_result: 'finalScore' },

  async plan(rows, { db }) {
    const findTerm = await termFinder(db);
    const findRecord = await recordFinder(db, rows);
    const known = await resultsOf(
      db,
      rows.map(row => findRecord(row)?.id),
    );

    return row => {
      const { courseCode, courseName, credits, finalScore } = row;
      const record =
        findRecord(row) ??
        refuse({ code: 'unknown_student', field: 'studentCode' });
      const term = findTerm(row.term);
      const result = {
        recordId: record.id,
        termId: term.id,
        courseCode,
        courseName,
        credits,
        finalScore,
      };
      const before = known.get(keyOf(result));
      return {
        label: `${record.fullName} · ${courseCode} · ${term.name}`,
        before,
        after: { finalScore },
        write: { id: before?.id, result },
        locksStudent: before && record.userId,
        notes: [
          finalScore === undefined && {
            code: 'pass_without_score',
            field: 'finalScore',
          },
        ],
      };
    };
  },

  async write(writes, { db, reason }) {
    for (const { id, result } of writes.filter(write => write.id)) {
      await callFunction(
        db,
        'correct_recognised_result',
        id,
        result.termId,
        result.finalScore,
        reason,
      );
    }
    const added = writes.filter(({ id }) => !id).map(({ result }) => result);
    await sql`select count(*) from app.recognise_results(${JSON.stringify(added)}, ${reason}, false)`.execute(
      db,
    );
  },
});
