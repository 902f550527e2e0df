import type { HomeCard } from '../../types/screens';
import { OfferFigures } from './OfferFigures';

export const offerHomeCards: HomeCard[] = [
  { roles: ['director'], Card: OfferFigures },
];
