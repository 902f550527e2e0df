import type { HomeCard } from '../../types/screens';
import { NextClassCard } from './NextClassCard';

export const scheduleHomeCards: HomeCard[] = [
  { roles: ['student', 'teacher'], Card: NextClassCard },
];
