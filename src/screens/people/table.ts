import type { ScreenTable } from '../../types/screens';

export const peopleScreens = {} satisfies ScreenTable;
