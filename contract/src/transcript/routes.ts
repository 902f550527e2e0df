import type { Routes } from '../core';

export const transcriptRoutes = {} as const satisfies Routes;
