import {
  approverRole,
  routes,
  type ProcessEffect,
  type ProcessRequest,
  type ProcessVersion,
  type RequestSummary,
  type SectionChoice,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { useAccount } from '../accounts/useAccount';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useDataAddress } from '../useDataAddress';

const {
  listMyRequests,
  listDecidedRequests,
  listSectionChoices,
  getRequest,
  getAttachment,
} = routes.requests;

const SHOWN_ON_HOME = 3;

type RequestsTab = 'start' | 'mine' | 'decided';

/** The lists of the Requests screen. Only the one in view is read. */
export function useRequestLists(
  wanted: string | undefined,
  search?: string,
): {
  tabs: RequestsTab[];
  tab: RequestsTab;
  list: PagedList<ProcessVersion | RequestSummary>;
} {
  const decides = approverRole.safeParse(useAccount().activeRole).success;
  const tabs: RequestsTab[] = decides
    ? ['start', 'mine', 'decided']
    : ['start', 'mine'];
  const tab = tabs.find(each => each === wanted) ?? 'start';
  const inputOf = (name: RequestsTab): { query: object } | undefined =>
    name === tab ? { query: { search } } : undefined;
  const lists = {
    start: useApiList(routes.processes.listOpenProcesses, inputOf('start')),
    mine: useApiList(listMyRequests, inputOf('mine')),
    decided: useApiList(listDecidedRequests, inputOf('decided')),
  };
  return { tabs, tab, list: lists[tab] };
}

export function useRequestsUnderWay(): PagedList<RequestSummary> {
  return useApiList(listMyRequests, {
    query: { underWay: true, limit: SHOWN_ON_HOME },
  });
}

export function useRequest(id: string): Loadable<ProcessRequest> {
  return useApiQuery(getRequest, { params: { id } });
}

export function useSectionChoices(
  effect: ProcessEffect | null,
  recordId?: string,
): PagedList<SectionChoice> {
  return useApiList(listSectionChoices, {
    query: { effect: effect ?? undefined, recordId },
  });
}

export function useAttachedImage(id: string): Loadable<string> {
  return useDataAddress(
    useApiQuery(getAttachment, { params: { id } }, { unchanging: true }),
  );
}
