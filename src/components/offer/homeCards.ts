import type { HomeCard } from '../../types/screens';

export const offerHomeCards: HomeCard[] = [];
