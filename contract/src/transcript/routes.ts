import { z } from 'zod';
import { byId, id, page, type Routes } from '../core';
import { courseGrades, transcript } from './schemas';

export const transcriptRoutes = {
  getMyTranscript: {
    method: 'GET',
    path: '/me/transcript',
    summary: 'Your results and averages, for your newest record unless named',
    access: ['student', 'graduate'],
    query: z.object({ recordId: id.optional() }),
    response: transcript,
  },
  getTranscript: {
    method: 'GET',
    path: '/student-records/:id/transcript',
    summary: "A student's results and averages",
    access: ['registrar', 'director'],
    params: byId,
    response: transcript,
  },
  listMyGrades: {
    method: 'GET',
    path: '/me/grades',
    summary: 'Your scores in each course, in the current term unless named',
    access: ['student'],
    query: z.object({ termId: id.optional() }),
    response: page(courseGrades),
  },
} as const satisfies Routes;
