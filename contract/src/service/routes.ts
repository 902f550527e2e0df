import { z } from 'zod';
import type { Routes } from '../core';

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the API reaches its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    response: z.looseObject({}),
  },
  openApp: {
    method: 'GET',
    path: '/open',
    summary: 'Redirect to a screen of the app, for links in e-mail',
    access: 'public',
    query: z.object({
      link: z
        .string()
        .max(200)
        .regex(/^\/[\w/?=&-]*$/),
    }),
    status: 302,
  },
} as const satisfies Routes;
