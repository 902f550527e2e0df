import type { StudentRecord } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, RecordScreen, Screen } from '../../components';
import { HistoryAction } from '../../components/history/HistoryAction';
import { StatusButton } from '../../components/progress/StatusButton';
import { RecordHoldsRow } from '../../components/registration/RecordHoldsRow';
import { StudentRecordCard } from '../../components/registry/StudentRecordCard';
import { StandingFigures } from '../../components/transcript/StandingTiles';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';
import { useStudentTranscript } from '../../hooks/transcript/useTranscript';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function StudentFile({ record }: { record: StudentRecord }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, userId, status } = record;
  const openTranscript = (): void => navigate('StudentTranscript', { id });
  const openProgress = (): void => navigate('StudentProgress', { id });

  return (
    <Screen action={<HistoryAction id={id} />}>
      <StudentRecordCard
        record={record}
        actions={
          <>
            <Button
              variant="outline"
              label={t('common.edit')}
              onPress={() => navigate('EditStudentRecord', { id })}
            />
            {status !== 'graduated' && <StatusButton record={record} />}
          </>
        }
      />
      <StandingFigures
        transcript={useStudentTranscript(id)}
        onAverage={openTranscript}
        onCredits={openProgress}
      />
      <Card>
        <ListRow
          icon="description"
          label={t('transcript.title')}
          onPress={openTranscript}
        />
        <ListRow
          icon="account-tree"
          label={t('progress.title')}
          onPress={openProgress}
        />
        <ListRow
          icon="playlist-add-check"
          label={t('enrollment.record.title')}
          onPress={() => navigate('RecordEnrollments', { id })}
        />
        <RecordHoldsRow id={id} />
        <ListRow
          icon="verified"
          label={t('progress.results.title')}
          onPress={() => navigate('RecognisedResults', { id })}
        />
        {status !== 'graduated' && (
          <ListRow
            icon="swap-horiz"
            label={t('progress.move.title')}
            onPress={() => navigate('PlanMove', { id })}
          />
        )}
        <ListRow
          icon="person-outline"
          label={t('registry.students.person')}
          onPress={() => navigate('Person', { id: userId })}
        />
      </Card>
    </Screen>
  );
}

export function StudentRecordScreen({ id }: { id: string }): ReactElement {
  return (
    <RecordScreen query={useStudentRecord(id)}>
      {record => <StudentFile record={record} />}
    </RecordScreen>
  );
}
