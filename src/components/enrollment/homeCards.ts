import type { HomeCard } from '../../types/screens';
import { EnrollmentOpenCard } from './EnrollmentOpenCard';

export const enrollmentHomeCards: HomeCard[] = [
  { roles: ['student'], Card: EnrollmentOpenCard },
];
