import { page, type Routes } from '../core';
import { historyEntry, historyQuery } from './schemas';

export const historyRoutes = {
  listHistory: {
    method: 'GET',
    path: '/history',
    summary:
      'Changes to a record that you manage, newest first. Only the registrar may leave out subjectId',
    access: 'signedIn',
    query: historyQuery,
    response: page(historyEntry),
  },
} as const satisfies Routes;
