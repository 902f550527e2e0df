import type { ScreenTable } from '../../types/screens';

export const enrollmentScreens = {} satisfies ScreenTable;
