import type { progressRoutes, RecognisedResult } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import { alphabetically, matching, readPage } from '../platform/database/pages';
import { readRecord, selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';

const VIEW = 'recognisedResultDetails';

export const resultHandlers = {
  listRecognisedResults: ({ db, params, query }) =>
    readPage(
      selectView<RecognisedResult>(db, VIEW)
        .where('recordId', '=', params.id)
        .where(matching(query.search, 'courseName', 'courseCode')),
      query,
      alphabetically('courseName'),
    ),

  recogniseResult: async ({ db, params, body: { reason, ...result } }) => {
    const results = JSON.stringify([{ ...result, recordId: params.id }]);
    const byMail = true;
    return readRecord<RecognisedResult>(
      db,
      VIEW,
      await callFunction(db, 'recognise_results', results, reason, byMail),
    );
  },

  getRecognisedResult: ({ db, params }) =>
    readRecord<RecognisedResult>(db, VIEW, params.id),

  correctResult: async ({
    db,
    params: { id },
    body: { termId, finalScore, reason },
  }) => {
    await callFunction(
      db,
      'correct_recognised_result',
      id,
      termId,
      finalScore,
      reason,
    );
    return readRecord<RecognisedResult>(db, VIEW, id);
  },

  annulResult: async ({ db, params, body }) => {
    await callFunction(db, 'annul_recognised_result', params.id, body.reason);
  },
} satisfies Partial<Handlers<typeof progressRoutes>>;
