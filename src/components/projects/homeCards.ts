import type { HomeCard } from '../../types/screens';
import { BudgetCards } from './BudgetCards';
import { MyDeliverables, OfficeDeliverables } from './DeliverableCards';

export const projectsHomeCards: HomeCard[] = [
  { roles: ['teacher'], Card: MyDeliverables, secondary: true },
  { roles: ['research_officer'], Card: OfficeDeliverables },
  { roles: ['research_officer'], Card: BudgetCards, secondary: true },
];
