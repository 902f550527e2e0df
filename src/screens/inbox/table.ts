import type { ScreenTable } from '../../types/screens';
import { InboxScreen } from './InboxScreen';

export const inboxScreens = {
  Inbox: {
    component: InboxScreen,
    title: 'inbox.title',
    icon: 'notifications-none',
    roles: 'everyone',
    link: '/inbox',
    menu: 'account',
  },
} satisfies ScreenTable;
