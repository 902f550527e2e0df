import type { ScreenTable } from '../../types/screens';
import { MyScheduleScreen } from './MyScheduleScreen';

export const scheduleScreens = {
  MySchedule: {
    component: MyScheduleScreen,
    title: 'schedule.title',
    icon: 'calendar-month',
    roles: ['student', 'teacher'],
    link: '/schedule',
    menu: 'home',
    shortcut: ['teacher'],
  },
} satisfies ScreenTable;
