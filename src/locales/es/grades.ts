import type { grades as en } from '../en/grades';

export const grades: typeof en = {};
