import {
  routes,
  type AgendaCounts,
  type AgendaItem,
  type AgendaPeriod,
  type AgendaScope,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

export function useAgenda(
  query: AgendaScope & { period?: AgendaPeriod; limit?: number },
): PagedList<AgendaItem> {
  return useApiList(routes.reminders.listAgenda, { query });
}

export function useAgendaGlance(scope: AgendaScope): PagedList<AgendaItem> {
  return useAgenda({ ...scope, limit: 3 });
}

export function useAgendaCounts(query: AgendaScope): Loadable<AgendaCounts> {
  return useApiQuery(routes.reminders.countAgenda, { query });
}
