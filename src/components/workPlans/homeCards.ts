import type { HomeCard } from '../../types/screens';
import { DueWorkPlanCards } from './DueWorkPlanCards';

export const workPlansHomeCards: HomeCard[] = [
  { roles: ['teacher'], Card: DueWorkPlanCards },
];
