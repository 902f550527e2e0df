import { z } from 'zod';
import { byId, id, type Routes } from '../core';
import { newEnrollment } from '../enrollment/schemas';

export const waitlistsRoutes = {
  join: {
    method: 'POST',
    path: '/sections/:id/waitlist',
    summary:
      'Wait for a section that refuses you only for being full. Asking again keeps your place',
    access: ['student'],
    params: byId,
    body: newEnrollment.pick({ recordId: true }),
    response: z.object({ sectionId: id, place: z.int() }),
    status: 201,
  },
  leave: {
    method: 'DELETE',
    path: '/sections/:id/waitlist',
    summary: "Give up your place in a section's waitlist",
    access: ['student'],
    params: byId,
  },
} as const satisfies Routes;
