import type { ScreenTable } from '../../types/screens';
import { EditRequestScreen, NewRequestScreen } from './RequestFormScreens';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';

const shared = { icon: 'assignment', roles: 'everyone' } as const;

export const requestsScreens = {
  Requests: {
    ...shared,
    component: RequestsScreen,
    title: 'requests.title',
    link: '/requests',
    menu: 'home',
    shortcut: ['graduate'],
  },
  NewRequest: {
    ...shared,
    component: NewRequestScreen,
    title: 'requests.add',
    link: '/processes/:processId/request',
  },
  Request: {
    ...shared,
    component: RequestScreen,
    title: 'requests.one',
    link: '/requests/:id',
  },
  EditRequest: {
    ...shared,
    component: EditRequestScreen,
    title: 'requests.edit',
    link: '/requests/:id/edit',
  },
} satisfies ScreenTable;
