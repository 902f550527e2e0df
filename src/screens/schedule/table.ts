import type { ScreenTable } from '../../types/screens';

export const scheduleScreens = {} satisfies ScreenTable;
