import type { HomeCard } from '../../types/screens';

export const registryHomeCards: HomeCard[] = [];
