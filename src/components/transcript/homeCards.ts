import type { HomeCard } from '../../types/screens';
import { MyGradesCard } from './MyGradesCard';
import { StandingTiles } from './StandingTiles';

export const transcriptHomeCards: HomeCard[] = [
  { roles: ['student', 'graduate'], Card: StandingTiles },
  { roles: ['student'], Card: MyGradesCard, secondary: true },
];
