import type { HomeCard } from '../../types/screens';
import { LiveTermCards } from './LiveTermCards';
import { RegistryFigures } from './RegistryFigures';
import { SetupCard } from './SetupCard';

export const registryHomeCards: HomeCard[] = [
  { roles: ['registrar'], Card: SetupCard },
  { roles: ['registrar'], Card: LiveTermCards },
  { roles: ['registrar'], Card: RegistryFigures },
];
