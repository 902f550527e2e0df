import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { RecordEnrollmentCard } from '../../components/enrollment/RecordEnrollmentCard';
import { HistoryAction } from '../../components/history/HistoryAction';
import { useRecordEnrollments } from '../../hooks/enrollment/useRecordEnrollments';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';

export function RecordEnrollmentsScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      context={useStudentRecord(id).data?.fullName}
      action={<HistoryAction id={id} />}
      list={useRecordEnrollments(id)}
      renderItem={each => <RecordEnrollmentCard enrollment={each} />}
      empty={{
        icon: 'playlist-add-check',
        message: t('enrollment.record.empty'),
      }}
    />
  );
}
