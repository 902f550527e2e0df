import type { HomeCard } from '../../types/screens';
import { RegistryFigures } from './RegistryFigures';
import { SetupCard } from './SetupCard';

export const registryHomeCards: HomeCard[] = [
  { roles: ['registrar'], Card: SetupCard },
  { roles: ['registrar'], Card: RegistryFigures },
];
