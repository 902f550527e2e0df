import {
  routes,
  type HistoryEntry,
  type HistorySubject,
} from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { useApiList } from '../useApiQuery';

export function useHistory(query: {
  subject?: HistorySubject;
  subjectId?: string;
}): PagedList<HistoryEntry> {
  return useApiList(routes.history.listHistory, { query });
}
