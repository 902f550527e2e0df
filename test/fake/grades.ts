import { finalScoreOf, REOPENING_DAYS, totalWeight } from '@aulario/contract';
import { daysFromToday } from '../server/given';
import { refuseIf } from './tables';

function gradeBook(db, caller, sectionId) {
  const section = db.find('sections', sectionId);
  const term = db.find('terms', section.termId);
  const assessments = db.all('assessments', { sectionId });
  const roster = db
    .all('enrollments', { sectionId })
    .map(({ id: enrollmentId, studentId, recordId }) => ({
      enrollmentId,
      fullName: db.find('users', studentId).fullName,
      studentCode: db.find('studentRecords', recordId).studentCode,
      scores: Object.fromEntries(
        db
          .all('grades', { enrollmentId })
          .filter(({ score }) => score !== null)
          .map(grade => [grade.assessmentId, grade.score]),
      ),
      savedAt: null,
      result: db.all('courseResults', { enrollmentId })[0] ?? null,
    }));
  return {
    state: term.gradesOpen ? 'open' : 'closed',
    reopenedUntil: null,
    reopenReason: null,
    ...section,
    termName: term.name,
    teacherName: db.find('users', section.teacherId).fullName,
    teaches: section.teacherId === caller.id,
    enrolled: roster.length,
    assessmentCount: assessments.length,
    scoreCount: roster.flatMap(({ scores }) => Object.keys(scores)).length,
    assessments,
    roster,
  };
}

function openBook({ db, caller, body }) {
  const book = gradeBook(db, caller, body.sectionId);
  refuseIf(
    book.state === 'submitted' && { code: 'grades_locked' },
    book.state === 'closed' && { code: 'grades_closed' },
  );
  return book;
}

function moveBook({ db, caller, body }, changes) {
  db.upsert('sections', { id: body.sectionId }, changes);
  return gradeBook(db, caller, body.sectionId);
}

export const grades = {
  getGradeBook: ({ db, caller, params }) => gradeBook(db, caller, params.id),

  saveScores(request) {
    const { db, body } = request;
    openBook(request);
    const scores = body.scores.map(({ enrollmentId, assessmentId, score }) => {
      db.upsert('grades', { enrollmentId, assessmentId }, { score });
      return { enrollmentId, assessmentId, score };
    });
    return { sectionId: body.sectionId, scores, changed: scores.length };
  },

  submitGrades(request) {
    const { assessments, roster } = openBook(request);
    const finalOf = ({ scores }) =>
      finalScoreOf(
        assessments.map(({ id, weight }) => ({
          weight,
          score: scores[id] ?? null,
        })),
      );
    const students = roster
      .filter(entry => finalOf(entry) === null)
      .map(entry => entry.fullName);
    refuseIf(totalWeight(assessments) !== 100 && { code: 'weights_total' });
    refuseIf(students.length > 0 && { code: 'missing_scores', students });

    for (const entry of roster) {
      const finalScore = finalOf(entry);
      request.db.upsert(
        'courseResults',
        { enrollmentId: entry.enrollmentId },
        { finalScore, passed: finalScore >= 3 },
      );
    }
    return moveBook(request, {
      state: 'submitted',
      reopenedUntil: null,
      reopenReason: null,
    });
  },

  reopenGrades: request =>
    moveBook(request, {
      state: 'reopened',
      reopenReason: request.body.reason,
      reopenedUntil: request.body.until ?? daysFromToday(REOPENING_DAYS),
    }),
};
