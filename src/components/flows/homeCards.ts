import type { HomeCard } from '../../types/screens';
import { OccasionalPendingCard, PendingCard } from './PendingCard';

export const flowsHomeCards: HomeCard[] = [
  { roles: ['director', 'research_officer'], Card: PendingCard },
  {
    roles: ['teacher', 'registrar', 'legal_officer'],
    Card: OccasionalPendingCard,
  },
];
