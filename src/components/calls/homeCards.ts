import type { HomeCard } from '../../types/screens';
import { OpenCallsCard } from './OpenCallsCard';

export const callsHomeCards: HomeCard[] = [
  { roles: ['teacher'], Card: OpenCallsCard, secondary: true },
];
