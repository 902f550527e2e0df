import type { ScreenTable } from '../../types/screens';

export const gradesScreens = {} satisfies ScreenTable;
