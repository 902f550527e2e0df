export const inbox = {
  title: 'Inbox',
  latest: 'Latest',
  new: 'New',
  unread: 'Unread',
  unreadCount: '{{count}} unread',
  markRead: 'Mark as read',
  markAllRead: 'Mark all as read',
  caughtUp: 'You are up to date',
  empty: 'Grades, decisions and changes that concern you arrive here.',
};
