import type { Routes } from '../core';

export const scheduleRoutes = {} as const satisfies Routes;
