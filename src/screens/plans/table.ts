import type { ScreenTable } from '../../types/screens';

export const plansScreens = {} satisfies ScreenTable;
