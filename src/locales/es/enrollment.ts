import type { enrollment as en } from '../en/enrollment';

export const enrollment: typeof en = {};
