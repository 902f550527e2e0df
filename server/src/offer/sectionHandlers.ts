import type { Candidate, offerRoutes } from '@aulario/contract';
import { callFunction } from '../platform/database/functions';
import { readFunctionPage } from '../platform/database/pages';
import type { Handlers } from '../platform/http/handler';

export const sectionHandlers = {
  checkProposal: { sqlFunction: 'check_proposal', args: ({ body }) => [body] },
  listCandidates: ({ db, query, body }) =>
    readFunctionPage<Candidate>(
      db,
      'list_candidates',
      [query.kind, body, query.search],
      query,
    ),

  getSection: ({ db, params }) =>
    callFunction(db, 'managed_section', params.id),
  createSection: ({ db, body }) => callFunction(db, 'create_section', body),
  updateSection: ({ db, params, body }) =>
    callFunction(db, 'update_section', params.id, body),
  deleteSection: ({ db, params }) =>
    callFunction(db, 'delete_section', params.id),
  publishSection: ({ db, params }) =>
    callFunction(db, 'publish_section', params.id),
  closeSection: ({ db, params }) =>
    callFunction(db, 'close_section', params.id),
  cancelSection: ({ db, params, body }) =>
    callFunction(db, 'cancel_section', params.id, body.reason),
} satisfies Partial<Handlers<typeof offerRoutes>>;
