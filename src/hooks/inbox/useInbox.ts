import { routes, type Notification } from '@aulario/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import type { PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useWrite } from '../useWrite';

const { listNotifications, countUnread, markRead, markAllRead } = routes.inbox;

export function useNotifications(query: {
  unread?: boolean;
  limit?: number;
}): PagedList<Notification> {
  return useApiList(listNotifications, { query });
}

export function useUnreadCount(): number {
  return useApiQuery(countUnread, {}, { ambient: true }).data?.unread ?? 0;
}

export function useMarkRead(
  id: string,
): UseMutationResult<unknown, Error, void> {
  return useWrite((_input, call) => call(markRead, { params: { id } }));
}

export function useMarkAllRead(): UseMutationResult<unknown, Error, void> {
  return useWrite((_input, call) => call(markAllRead, {}));
}
