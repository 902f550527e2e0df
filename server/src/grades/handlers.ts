import { REOPENING_DAYS, type gradesRoutes } from '@aulario/contract';
import { sql } from 'kysely';
import { callFunction } from '../platform/database/functions';
import { singlePage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';
import {
  readAssessments,
  readGradeBook,
  savingArguments,
  selectAssessments,
} from './gradeBooks';
import { listHandlers } from './listHandlers';

export const gradesHandlers: Handlers<typeof gradesRoutes> = {
  ...listHandlers,

  getGradeBook: ({ db, params }) => readGradeBook(db, params.id),

  setAssessments: async ({ db, params: { id }, body }) => {
    const items = JSON.stringify(body.items);
    await callFunction(db, 'set_assessments', id, items, body.discardScoresOf);
    return singlePage(await readAssessments(db, id));
  },

  releaseAssessment: async ({ db, params: { id }, body }) => {
    await callFunction(db, 'release_assessment', id, body.released);
    return selectAssessments(db).where('id', '=', id).executeTakeFirstOrThrow();
  },

  saveScores: {
    sqlFunction: 'save_scores',
    args: ({ body }) => savingArguments(body.sectionId, body.scores),
  },

  submitGrades: async ({ db, body: { sectionId } }) => {
    await callFunction(db, 'submit_grades', sectionId);
    return readGradeBook(db, sectionId);
  },

  reopenGrades: async ({ db, body: { sectionId, reason, until } }) => {
    const lastDay = until ?? sql`app.today() + ${REOPENING_DAYS}::int`;
    await callFunction(db, 'reopen_grades', sectionId, reason, lastDay);
    return readGradeBook(db, sectionId);
  },
};
