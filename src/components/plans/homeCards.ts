import type { HomeCard } from '../../types/screens';

export const plansHomeCards: HomeCard[] = [];
