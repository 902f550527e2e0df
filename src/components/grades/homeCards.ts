import type { HomeCard } from '../../types/screens';
import { GradesToRecordCard } from './GradesToRecordCard';
import { SubmissionsCard } from './SubmissionsCard';

export const gradesHomeCards: HomeCard[] = [
  { roles: ['teacher'], Card: GradesToRecordCard },
  { roles: ['registrar'], Card: SubmissionsCard },
];
