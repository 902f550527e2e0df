import type { ScreenTable } from '../../types/screens';
import { NotAvailableScreen } from './NotAvailableScreen';
import { RoleHomeScreen } from './RoleHomeScreen';

export const homeScreens = {
  Home: {
    component: RoleHomeScreen,
    title: 'home.title',
    icon: 'home',
    roles: 'everyone',
    link: '/',
    menu: 'home',
  },
  NotAvailable: {
    component: NotAvailableScreen,
    title: 'common.notAvailable',
    icon: 'lock-outline',
    roles: 'everyone',
    link: '/not-available',
  },
} satisfies ScreenTable;
