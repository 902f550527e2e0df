import {
  routes,
  type CallApplication,
  type CallApplicationState,
  type CallQuery,
  type TeachingCall,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listCalls, getCall, listCallApplications, getCallApplication } =
  routes.calls;

export function useCalls(query: CallQuery): PagedList<TeachingCall> {
  return useApiList(listCalls, { query });
}

export function useCall(id: string): Loadable<TeachingCall> {
  return useApiQuery(getCall, { params: { id } });
}

export function useCallApplications(
  id: string,
  query: { search?: string; state?: CallApplicationState },
): PagedList<CallApplication> {
  return useApiList(listCallApplications, { params: { id }, query });
}

export function useCallApplication(id: string): Loadable<CallApplication> {
  return useApiQuery(getCallApplication, { params: { id } });
}
