import type { transcript as en } from '../en/transcript';

export const transcript: typeof en = {};
