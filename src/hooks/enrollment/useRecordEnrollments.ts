import { routes, type RecordEnrollment } from '@aulario/contract';
import type { PagedList } from '../../types/loadable';
import { useApiList } from '../useApiQuery';

export function useRecordEnrollments(id: string): PagedList<RecordEnrollment> {
  return useApiList(routes.enrollment.listRecordEnrollments, {
    params: { id },
    query: {},
  });
}
