import type { Routes } from '../core';

export const gradesRoutes = {} as const satisfies Routes;
