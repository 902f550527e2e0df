import {
  flowTable,
  routes,
  type FlowSubject,
  type PendingApproval,
  type PendingCount,
} from '@aulario/contract';
import type { Loadable, PagedList } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiList, useApiQuery } from '../useApiQuery';
import { useLanguage } from '../useLanguage';

export function usePending(query: {
  search?: string;
  subject?: FlowSubject;
}): PagedList<PendingApproval> {
  return useApiList(routes.flows.listPending, { query });
}

/** The kinds of record that wait for the caller, each with its name and count. */
export function usePendingKinds(): Loadable<
  (PendingCount & { label: string })[]
> {
  const language = useLanguage();
  return mapLoadable(useApiQuery(routes.flows.countPending, {}), ({ items }) =>
    flowTable.flatMap(flow =>
      items
        .filter(({ subject }) => subject === flow.subject)
        .map(kind => ({ ...kind, label: flow.name[language].many })),
    ),
  );
}
