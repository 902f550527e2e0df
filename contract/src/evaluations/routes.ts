import { byId, page, type Routes } from '../core';
import {
  evaluatedSection,
  evaluationQuery,
  newEvaluation,
  questionList,
  questionnaire,
  sectionEvaluation,
  sectionToEvaluate,
} from './schemas';

export const evaluationsRoutes = {
  getQuestions: {
    method: 'GET',
    path: '/terms/:id/questions',
    summary: "A term's questionnaire for evaluating teachers",
    access: 'signedIn',
    params: byId,
    response: questionnaire,
  },
  setQuestions: {
    method: 'PUT',
    path: '/terms/:id/questions',
    summary: "Replace a term's questions, until someone has answered them",
    access: ['registrar'],
    params: byId,
    body: questionList,
    response: questionnaire,
  },
  listSectionsToEvaluate: {
    method: 'GET',
    path: '/me/evaluations',
    summary: 'Your sections whose evaluation is open, the unanswered first',
    access: ['student'],
    response: page(sectionToEvaluate),
  },
  createEvaluation: {
    method: 'POST',
    path: '/evaluations',
    summary:
      'Evaluate a section, once. A repeat changes nothing and gives already_evaluated',
    access: ['student'],
    body: newEvaluation,
    response: evaluatedSection,
    status: 201,
    noReceipt: true,
  },
  listSectionEvaluations: {
    method: 'GET',
    path: '/evaluation-results',
    summary: "The averages of a term's sections that you teach or direct",
    access: ['teacher', 'director'],
    query: evaluationQuery,
    response: page(sectionEvaluation),
  },
  getSectionEvaluation: {
    method: 'GET',
    path: '/sections/:id/evaluation',
    summary: "A section's averages, which are null below 3 responses",
    access: ['teacher', 'director'],
    params: byId,
    response: sectionEvaluation,
  },
} as const satisfies Routes;
