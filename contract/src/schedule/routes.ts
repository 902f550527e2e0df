import { z } from 'zod';
import { id, page, type Routes } from '../core';
import { section } from '../offer/schemas';

export const scheduleRoutes = {
  getMySchedule: {
    method: 'GET',
    path: '/me/schedule',
    summary:
      'The sections that you take or teach, in the current term unless named',
    access: ['student', 'teacher'],
    query: z.object({ termId: id.optional() }),
    response: page(section),
  },
} as const satisfies Routes;
