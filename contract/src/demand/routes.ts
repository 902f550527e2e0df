import { byId, page, type Routes } from '../core';
import { courseDemand, demandQuery } from './schemas';

export const demandRoutes = {
  listDemand: {
    method: 'GET',
    path: '/programs/:id/demand',
    summary:
      "A term's demand for each of a program's courses, in one page, the most pressed first",
    access: ['director', 'registrar'],
    params: byId,
    query: demandQuery,
    response: page(courseDemand),
  },
} as const satisfies Routes;
