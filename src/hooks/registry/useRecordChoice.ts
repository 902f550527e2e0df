import { routes, type StudentRecord } from '@aulario/contract';
import { useState } from 'react';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiQuery } from '../useApiQuery';

export interface RecordChoice {
  records: Loadable<StudentRecord[]>;
  /** Undefined while records load, and when the person has none. */
  record: StudentRecord | undefined;
  choose(recordId: string): void;
}

/** Which of their student records a person is looking at. The newest, at first. */
export function useRecordChoice(initialId?: string): RecordChoice {
  const query = useApiQuery(
    routes.registry.listMyRecords,
    {},
    { offline: true, ambient: true },
  );
  const records = mapLoadable(query, page => page.items);
  const [chosenId, choose] = useState(initialId);
  return {
    records,
    choose,
    record:
      records.data?.find(({ id }) => id === chosenId) ?? records.data?.[0],
  };
}
