import type { HomeCard } from '../../types/screens';
import { MyRegistrationCards } from './MyRegistrationCards';

export const registrationHomeCards: HomeCard[] = [
  { roles: ['student'], Card: MyRegistrationCards },
];
