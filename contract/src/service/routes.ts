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
} as const satisfies Routes;
