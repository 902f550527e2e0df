import type { Routes } from '../core';

export const plansRoutes = {} as const satisfies Routes;
