import { byId, flag, page, pageQuery, type Routes } from '../core';
import { notification, unreadCount } from './schemas';

export const inboxRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first',
    access: 'signedIn',
    query: pageQuery.extend({ unread: flag.optional() }),
    response: page(notification),
  },
  countUnread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many are unread',
    access: 'signedIn',
    response: unreadCount,
  },
  markRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one as read',
    access: 'signedIn',
    params: byId,
    response: notification,
  },
  markAllRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all as read',
    access: 'signedIn',
  },
} as const satisfies Routes;
