import type { ScreenTable } from '../../types/screens';
import { ChangeLogScreen } from './ChangeLogScreen';
import { RecordHistoryScreen } from './RecordHistoryScreen';

export const historyScreens = {
  ChangeLog: {
    component: ChangeLogScreen,
    title: 'history.changeLog',
    icon: 'history',
    roles: ['registrar'],
    link: '/history',
    menu: 'data',
  },
  RecordHistory: {
    component: RecordHistoryScreen,
    title: 'history.title',
    icon: 'history',
    roles: 'everyone',
    link: '/history/:id',
  },
} satisfies ScreenTable;
