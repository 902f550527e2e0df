import { byId, page, type Routes } from '../core';
import {
  assessment,
  assessmentList,
  gradeBook,
  gradeBookQuery,
  gradeBookSummary,
  gradedSection,
  reopening,
  savedScores,
  scoreSheet,
  submissionCounts,
} from './schemas';

export const gradesRoutes = {
  listMyGradeBooks: {
    method: 'GET',
    path: '/me/grade-books',
    summary:
      "The sections that you teach in a term. Without one: the current term's, and any other that can be graded now",
    access: ['teacher'],
    query: gradeBookQuery.pick({ termId: true }).partial(),
    response: page(gradeBookSummary),
  },
  listGradeBooks: {
    method: 'GET',
    path: '/grade-books',
    summary:
      "Search a term's sections that have students, by course or teacher",
    access: ['registrar', 'director'],
    query: gradeBookQuery,
    response: page(gradeBookSummary),
  },
  countSubmissions: {
    method: 'GET',
    path: '/terms/:id/grade-submissions',
    summary: 'How many of the sections that have students are submitted',
    access: ['registrar', 'director'],
    params: byId,
    response: submissionCounts,
  },
  getGradeBook: {
    method: 'GET',
    path: '/sections/:id/grade-book',
    summary: "A section's assessments, students, scores and results",
    access: ['teacher', 'director', 'registrar'],
    params: byId,
    response: gradeBook,
  },
  setAssessments: {
    method: 'PUT',
    path: '/sections/:id/assessments',
    summary:
      "Replace a section's assessments. Those that stay keep their scores",
    access: ['teacher'],
    params: byId,
    body: assessmentList,
    response: page(assessment),
  },
  releaseAssessment: {
    method: 'PATCH',
    path: '/assessments/:id',
    summary:
      "Show an assessment's scores to students as provisional, or hide them",
    access: ['teacher'],
    params: byId,
    body: assessment.pick({ released: true }),
    response: assessment,
  },
  saveScores: {
    method: 'PUT',
    path: '/grades',
    summary: 'Save scores as a draft, all or none',
    access: ['teacher'],
    body: scoreSheet,
    response: savedScores,
  },
  submitGrades: {
    method: 'POST',
    path: '/grades/submit',
    summary: "Lock a section's scores and record its results",
    access: ['teacher'],
    body: gradedSection,
    response: gradeBook,
  },
  reopenGrades: {
    method: 'POST',
    path: '/grades/reopen',
    summary: "Open grading for one section, whatever its term's window says",
    access: ['registrar'],
    body: reopening,
    response: gradeBook,
  },
} as const satisfies Routes;
