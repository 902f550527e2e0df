import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, RecordScreen, Screen } from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { RecordHoldsRow } from '../../components/registration/RecordHoldsRow';
import { StudentRecordCard } from '../../components/registry/StudentRecordCard';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function StudentRecordScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordScreen query={useStudentRecord(id)}>
      {record => (
        <Screen action={<HistoryAction id={id} />}>
          <StudentRecordCard
            record={record}
            actions={
              <Button
                variant="outline"
                label={t('common.edit')}
                onPress={() => navigate('EditStudentRecord', { id })}
              />
            }
          />
          <Card>
            <ListRow
              icon="playlist-add-check"
              label={t('enrollment.record.title')}
              onPress={() => navigate('RecordEnrollments', { id })}
            />
            <RecordHoldsRow id={id} />
            <ListRow
              icon="person-outline"
              label={t('registry.students.person')}
              onPress={() => navigate('Person', { id: record.userId })}
            />
            <ListRow
              icon="description"
              label={t('transcript.title')}
              onPress={() => navigate('StudentTranscript', { id })}
            />
          </Card>
        </Screen>
      )}
    </RecordScreen>
  );
}
