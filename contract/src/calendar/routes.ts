import { z } from 'zod';
import type { Routes } from '../core';

const calendarAddress = z.object({
  /** Null while the person has none. */
  url: z.string().nullable(),
});
export type CalendarAddress = z.infer<typeof calendarAddress>;

export const calendarRoutes = {
  getAddress: {
    method: 'GET',
    path: '/me/calendar',
    summary: 'The private address of your calendar of classes',
    access: ['student', 'teacher'],
    response: calendarAddress,
  },
  // It answers with nothing, since the reply to a write is stored for retries.
  renewAddress: {
    method: 'POST',
    path: '/me/calendar',
    summary: 'Make a new calendar address. The one before it stops working',
    access: ['student', 'teacher'],
  },
  revokeAddress: {
    method: 'DELETE',
    path: '/me/calendar',
    summary: 'Revoke your calendar address',
    access: 'signedIn',
  },
  getFeed: {
    method: 'GET',
    path: '/calendar/:token/classes.ics',
    summary: 'The classes that a person takes or teaches, for calendar apps',
    access: 'public',
    params: z.object({ token: z.string().max(100) }),
    mediaType: 'text/calendar',
    response: z.string(),
  },
} as const satisfies Routes;
