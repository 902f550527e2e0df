import {
  routes,
  studentStatus,
  type StudentRecord,
  type StudentStatus,
} from '@aulario/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../types/loadable';
import { useRecordEnrollments } from '../enrollment/useRecordEnrollments';
import { loaded, mapLoadable } from '../loadable';
import { useApiWrite } from '../useWrite';

interface StatusChange {
  statuses: StudentStatus[];
  status: StudentStatus;
  choose(status: StudentStatus): void;
  /** The names of the courses that the chosen status would drop. */
  dropped: Loadable<string[]>;
  change(reason: string): Promise<unknown>;
}

export function useStatusChange(record: StudentRecord): StatusChange {
  const params = { id: record.id };
  const statuses = studentStatus.options.filter(
    each => each !== record.status && each !== 'graduated',
  );
  const [chosen, choose] = useState<StudentStatus>();
  const status =
    statuses.find(each => each === chosen) ?? statuses[0] ?? record.status;
  const enrollments = useRecordEnrollments(record.id);
  const { mutateAsync } = useApiWrite(routes.progress.changeStatus, {
    success: useTranslation().t('progress.status.done'),
  });

  return {
    statuses,
    status,
    choose,
    dropped:
      status === 'active'
        ? loaded([])
        : mapLoadable(enrollments, all =>
            all
              .filter(seat => seat.status === 'active' && !seat.hasResult)
              .map(seat => seat.courseName),
          ),
    change: reason => mutateAsync({ params, body: { status, reason } }),
  };
}
