import type { inbox as en } from '../en/inbox';

export const inbox: typeof en = {
  title: 'Bandeja',
  latest: 'Lo más reciente',
  new: 'Nuevo',
  unread: 'Sin leer',
  unreadCount: '{{count}} sin leer',
  markRead: 'Marcar como leído',
  markAllRead: 'Marcar todo como leído',
  caughtUp: 'Estás al día',
  empty: 'Aquí llegan las notas, decisiones y cambios que te conciernen.',
};
