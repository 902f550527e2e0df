import type { Routes } from '../core';

export const offerRoutes = {} as const satisfies Routes;
