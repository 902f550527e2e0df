import type { HomeCard } from '../../types/screens';
import { MyApplicationsCard } from './MyApplicationsCard';

export const admissionsHomeCards: HomeCard[] = [
  { roles: ['applicant'], Card: MyApplicationsCard },
];
