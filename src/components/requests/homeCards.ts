import type { HomeCard } from '../../types/screens';
import { RequestsUnderWayCard } from './RequestsUnderWayCard';

export const requestsHomeCards: HomeCard[] = [
  {
    roles: ['student', 'teacher'],
    Card: RequestsUnderWayCard,
    secondary: true,
  },
];
