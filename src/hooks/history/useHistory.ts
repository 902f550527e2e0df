import {
  routes,
  type HistoryEntry,
  type HistorySubject,
} from '@aulario/contract';
import { useMemo } from 'react';
import type { PagedList } from '../../types/loadable';
import { useApiList } from '../useApiQuery';
import { joinEntries } from './joinEntries';

export function useHistory(query: {
  subject?: HistorySubject;
  subjectId?: string;
}): PagedList<HistoryEntry> {
  const log = useApiList(routes.history.listHistory, { query });
  const data = useMemo(() => log.data && joinEntries(log.data), [log.data]);
  return { ...log, data };
}
