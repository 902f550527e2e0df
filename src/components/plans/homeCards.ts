import type { HomeCard } from '../../types/screens';
import { DirectorPlanCards } from './DirectorPlanCards';

export const plansHomeCards: HomeCard[] = [
  { roles: ['director'], Card: DirectorPlanCards },
];
