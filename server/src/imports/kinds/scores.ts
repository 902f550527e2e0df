import {
  assessmentColumn,
  score,
  shortCode,
  type ScoreEntry,
} from '@aulario/contract';
import { z } from 'zod';
import { readGradeBook, savingArguments } from '../../grades/gradeBooks';
import { callFunction } from '../../platform/database/functions';
import { defineKind, type Destination } from '../definition';
import { finder, refuse, soleFinder } from './lookups';

function save(
  { db, targetId }: Destination,
  entries: ScoreEntry[],
): Promise<unknown> {
  return callFunction(db, 'save_scores', ...savingArguments(targetId, entries));
}

export const scores = defineKind({
  // The other keys are the ids of assessments.
  row: z
    .object({ studentCode: shortCode, fullName: z.string().optional() })
    .catchall(score.optional()),
  identity: ['studentCode'],
  together: [],
  rowsPerWrite: 5000,

  async ownColumns({ db, targetId }) {
    return (await readGradeBook(db, targetId)).assessments.map(
      assessmentColumn,
    );
  },

  async templateRows({ db, targetId }) {
    const { roster } = await readGradeBook(db, targetId);
    return roster.map(student => ({ ...student, ...student.scores }));
  },

  // Saving nothing is refused for the same reasons as saving anything.
  open: destination => save(destination, []),

  async plan(_rows, { db, targetId }) {
    const { roster, assessments } = await readGradeBook(db, targetId);
    const byCode = finder(roster, student => student.studentCode);
    // A spreadsheet that opens the roster as CSV drops its codes' leading zeros.
    const byNumber = soleFinder(roster, student =>
      student.studentCode.replace(/^0+/, ''),
    );
    return row => {
      const {
        fullName,
        enrollmentId,
        scores: before,
      } = byCode(row.studentCode) ??
      byNumber(row.studentCode) ??
      refuse({ code: 'not_on_roster' });
      const entries = assessments.flatMap(({ id }) => {
        const given = row[id];
        return given === undefined || given === before[id]
          ? []
          : {
              enrollmentId,
              assessmentId: id,
              score: given,
              lastSeen: before[id] ?? null,
            };
      });
      const onlyFillsBlanks =
        entries.length > 0 &&
        entries.every(({ lastSeen }) => lastSeen === null);
      return {
        label: fullName,
        before: onlyFillsBlanks ? undefined : before,
        after: Object.fromEntries(
          entries.map(entry => [entry.assessmentId, entry.score]),
        ),
        write: entries,
      };
    };
  },

  write: (writes, context) => save(context, writes.flat()),
});
