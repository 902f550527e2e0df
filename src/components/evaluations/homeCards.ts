import type { HomeCard } from '../../types/screens';
import { ToEvaluateCard } from './ToEvaluateCard';

export const evaluationsHomeCards: HomeCard[] = [
  { roles: ['student'], Card: ToEvaluateCard },
];
