import type { HomeCard } from '../../types/screens';

export const gradesHomeCards: HomeCard[] = [];
