import type { HomeCard } from '../../types/screens';
import { LegalDesk } from './LegalDesk';

export const legalHomeCards: HomeCard[] = [
  { roles: ['legal_officer'], Card: LegalDesk },
];
