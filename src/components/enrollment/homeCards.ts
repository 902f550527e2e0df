import type { HomeCard } from '../../types/screens';

export const enrollmentHomeCards: HomeCard[] = [];
