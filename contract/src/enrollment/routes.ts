import type { Routes } from '../core';

export const enrollmentRoutes = {} as const satisfies Routes;
