import type { ScreenTable } from '../../types/screens';

export const offerScreens = {} satisfies ScreenTable;
