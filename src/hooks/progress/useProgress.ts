import { routes, type DegreeProgress } from '@aulario/contract';
import type { Loadable } from '../../types/loadable';
import { following } from '../loadable';
import type { RecordChoice } from '../registry/useRecordChoice';
import { useApiQuery } from '../useApiQuery';

const { getProgress } = routes.progress;

export function useMyProgress({
  records,
  record,
}: RecordChoice): Loadable<DegreeProgress> {
  return following(
    records,
    useApiQuery(getProgress, record && { params: { id: record.id } }, {
      offline: true,
    }),
  );
}

/** Someone else's, so it is never kept on the phone. */
export function useStudentProgress(id: string): Loadable<DegreeProgress> {
  return useApiQuery(getProgress, { params: { id } });
}
