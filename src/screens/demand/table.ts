import type { ScreenTable } from '../../types/screens';
import { DemandScreen } from './DemandScreen';

export const demandScreens = {
  Demand: {
    component: DemandScreen,
    title: 'demand.title',
    icon: 'trending-up',
    roles: ['director'],
    link: '/demand',
    menu: 'program',
  },
} satisfies ScreenTable;
