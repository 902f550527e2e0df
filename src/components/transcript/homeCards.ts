import type { HomeCard } from '../../types/screens';

export const transcriptHomeCards: HomeCard[] = [];
