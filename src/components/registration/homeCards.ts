import type { HomeCard } from '../../types/screens';
import { MyHoldCards, MyTurnCards } from './MyRegistrationCards';

export const holdHomeCards: HomeCard[] = [
  { roles: ['student'], Card: MyHoldCards },
];

export const registrationHomeCards: HomeCard[] = [
  { roles: ['student'], Card: MyTurnCards },
];
