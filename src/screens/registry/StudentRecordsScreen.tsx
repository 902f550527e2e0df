import type { StudentStatus } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { StudentRecordList } from '../../components/registry/StudentRecordList';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function StudentRecordsScreen({
  status,
}: {
  status?: StudentStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <StudentRecordList
      opens="StudentRecord"
      initialStatus={status}
      emptyMessage={t('registry.students.empty')}
      footer={
        <Button
          icon="add"
          label={t('registry.students.add')}
          onPress={() => navigate('NewStudentRecord')}
        />
      }
    />
  );
}
