import type { ScreenTable } from '../../types/screens';
import { PlannerScreen } from './PlannerScreen';
import { TimetablesScreen } from './TimetablesScreen';

const shared = { icon: 'edit-calendar', roles: ['student'] } as const;

export const plannerScreens = {
  Planner: {
    ...shared,
    component: PlannerScreen,
    title: 'planner.title',
    link: '/planner',
    menu: 'studies',
    shortcut: true,
  },
  Timetables: {
    ...shared,
    component: TimetablesScreen,
    title: 'planner.timetables',
    link: '/planner/:termId/timetables',
  },
} satisfies ScreenTable;
