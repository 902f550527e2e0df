import type { ScreenTable } from '../../types/screens';

export const transcriptScreens = {} satisfies ScreenTable;
