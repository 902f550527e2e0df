import {
  routes,
  type CallApplication,
  type CallApplicationState,
  type CallApplicationSummary,
  type CallQuery,
  type CallSummary,
  type TeachingCall,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listCalls, getCall, listCallApplications, getCallApplication } =
  routes.calls;

export function useCalls(query: CallQuery): PagedList<CallSummary> {
  return useApiList(listCalls, { query });
}

export function useCall(id: string): Loadable<TeachingCall> {
  return useApiQuery(getCall, { params: { id } });
}

export function useCallApplications(
  id: string,
  query: { search?: string; state?: CallApplicationState },
): PagedList<CallApplicationSummary> {
  return useApiList(listCallApplications, { params: { id }, query });
}

export function useCallApplication(id: string): Loadable<CallApplication> {
  return useApiQuery(getCallApplication, { params: { id } });
}
