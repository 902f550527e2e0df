import type { HomeCard } from '../../types/screens';
import { MyDegreeCards } from './MyDegreeCards';

export const graduatesHomeCards: HomeCard[] = [
  { roles: ['graduate'], Card: MyDegreeCards },
];
