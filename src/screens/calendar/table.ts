import type { ScreenTable } from '../../types/screens';
import { CalendarScreen } from './CalendarScreen';

export const calendarScreens = {
  Calendar: {
    component: CalendarScreen,
    title: 'calendar.title',
    icon: 'event',
    roles: ['student', 'teacher'],
    link: '/calendar',
  },
} satisfies ScreenTable;
