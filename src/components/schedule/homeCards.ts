import type { HomeCard } from '../../types/screens';

export const scheduleHomeCards: HomeCard[] = [];
