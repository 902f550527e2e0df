import type { Hold, registrationRoutes } from '@aulario/contract';
import { sql } from 'kysely';
import { callFunction, rowsOfFunction } from '../platform/database/functions';
import { matching, readPage, singlePage } from '../platform/database/pages';
import { readRecord, selectView } from '../platform/database/records';
import type { Handlers } from '../platform/http/handler';
import { recordHandlers } from '../platform/http/recordHandlers';

const holds = recordHandlers<'holds', Hold>('holds', 'holdDetails');

export const registrationHandlers: Handlers<typeof registrationRoutes> = {
  getRules: ({ db, params }) =>
    readRecord(db, 'registrationDetails', params.id),

  setRules: async ({ db, params, body }) => {
    await callFunction(
      db,
      'set_registration',
      params.id,
      body.creditLimit,
      body.turnBasis,
      JSON.stringify(body.turns),
    );
    return readRecord(db, 'registrationDetails', params.id);
  },

  countMerits: async ({ db, query }) =>
    singlePage(await rowsOfFunction(db, 'merit_counts', query.basis)),

  getMine: async ({ db, caller }) => ({
    terms: await rowsOfFunction(db, 'my_registration_terms'),
    holds: await selectView<Hold>(db, 'holdDetails')
      .where('studentId', '=', caller.id)
      .orderBy('createdAt')
      .execute(),
  }),

  listHolds: ({ db, query }) => {
    const found = selectView<Hold>(db, 'holdDetails').where(
      matching(query.search, 'fullName', 'studentCode', 'reason'),
    );
    return readPage(
      query.recordId ? found.where('recordId', '=', query.recordId) : found,
      query,
      { by: sql.ref('createdAt'), direction: 'desc' },
    );
  },
  placeHold: holds.create,
  liftHold: holds.remove,
};
