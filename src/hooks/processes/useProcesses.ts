import {
  routes,
  type ManagedProcess,
  type ProcessVersion,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { useApiList, useApiQuery } from '../useApiQuery';

const { listProcesses, getProcess, getOpenProcess } = routes.processes;

export function useProcesses(search?: string): PagedList<ManagedProcess> {
  return useApiList(listProcesses, { query: { search } });
}

export function useProcess(id: string): Loadable<ManagedProcess> {
  return useApiQuery(getProcess, { params: { id } });
}

export function useOpenProcess(id: string): Loadable<ProcessVersion> {
  return useApiQuery(getOpenProcess, { params: { id } });
}
