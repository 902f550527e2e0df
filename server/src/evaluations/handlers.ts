import type {
  evaluationsRoutes,
  SectionEvaluation,
  SectionToEvaluate,
} from '@aulario/contract';
import { sql, type SqlBool } from 'kysely';
import { callAsServer } from '../accounts/asServer';
import { callFunction } from '../platform/database/functions';
import { matching, readPage, singlePage } from '../platform/database/pages';
import {
  readFound,
  readRecord,
  selectView,
} from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { keyedHash } from '../platform/secrets';
import { DEFAULT_QUESTIONS, readQuestionnaire } from './questions';

const RESULTS = 'sectionEvaluationDetails';

export const evaluationsHandlers: Handlers<typeof evaluationsRoutes> = {
  getQuestions: ({ db, params, language }) =>
    readQuestionnaire(db, params.id, language),

  setQuestions: async ({ db, params, body, language }) => {
    await callFunction(
      db,
      'set_questions',
      params.id,
      JSON.stringify(body.items),
    );
    return readQuestionnaire(db, params.id, language);
  },

  listSectionsToEvaluate: async ({ db }) =>
    singlePage(
      await selectView<SectionToEvaluate>(db, 'sectionToEvaluateDetails')
        .orderBy('answered')
        .orderBy('courseName')
        .execute(),
    ),

  createEvaluation: async ({
    db,
    settings,
    caller,
    body: { sectionId, answers, version = null },
  }) => {
    const respondentHash = keyedHash(
      settings,
      'evaluation',
      `${caller.id} ${sectionId}`,
    );
    await callAsServer(
      { db, settings },
      'evaluate_section',
      sectionId,
      respondentHash.toString('hex'),
      answers,
      version,
      JSON.stringify(DEFAULT_QUESTIONS),
    );
    return { sectionId };
  },

  getSectionEvaluation: async ({ db, settings, params }) => {
    await callAsServer({ db, settings }, 'fix_figures', [params.id]);
    return readRecord<SectionEvaluation>(db, RESULTS, params.id);
  },

  listSectionEvaluations: async ({ db, settings, query }) => {
    const sections = selectView<SectionEvaluation>(db, RESULTS)
      .clearSelect()
      .select('id')
      .where('termId', '=', query.termId)
      .where(matching(query.search, 'courseCode', 'courseName', 'teacherName'))
      .$if(!!query.mine, all =>
        all.where(sql<SqlBool>`id = any (array(select app.taught_sections()))`),
      );
    const found = await readPage(sections, query, {
      by: sql`fold(course_name || ' ' || group_label)`,
    });
    await callAsServer(
      { db, settings },
      'fix_figures',
      found.items.map(({ id }) => id),
    );
    return readFound<SectionEvaluation>(db, RESULTS, found);
  },
};
