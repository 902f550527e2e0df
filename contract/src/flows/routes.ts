import { page, type Routes } from '../core';
import {
  bulkMove,
  bulkOutcome,
  pendingApproval,
  pendingCount,
  pendingQuery,
} from './schemas';

export const flowsRoutes = {
  listPending: {
    method: 'GET',
    path: '/approvals',
    summary: 'What waits for your decision, the longest wait first',
    access: 'signedIn',
    query: pendingQuery,
    response: page(pendingApproval),
  },
  countPending: {
    method: 'GET',
    path: '/approvals/counts',
    summary: 'How much waits for your decision, by kind',
    access: 'signedIn',
    response: page(pendingCount),
  },
  moveMany: {
    method: 'POST',
    path: '/moves',
    summary:
      'Make one move on many records. A refused record does not stop the others',
    access: 'signedIn',
    body: bulkMove,
    response: bulkOutcome,
  },
} as const satisfies Routes;
