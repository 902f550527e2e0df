import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RecordScreen, Screen } from '../../components';
import { ProgressView } from '../../components/progress/ProgressView';
import { RecordChips } from '../../components/registry/RecordChips';
import {
  useMyProgress,
  useStudentProgress,
} from '../../hooks/progress/useProgress';
import { useStudentRecord } from '../../hooks/registry/useStudentRecords';
import {
  useMyTranscript,
  useStudentTranscript,
} from '../../hooks/transcript/useTranscript';

export function DegreeProgressScreen({
  recordId,
}: {
  recordId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { choice, transcript } = useMyTranscript(recordId);
  const progress = useMyProgress(choice);
  return (
    <RecordScreen query={choice.records}>
      {() =>
        choice.record ? (
          <ProgressView
            record={choice.record}
            progress={progress}
            transcript={transcript}
          >
            <RecordChips choice={choice} />
          </ProgressView>
        ) : (
          <Screen>
            <EmptyState icon="account-tree" message={t('progress.noRecord')} />
          </Screen>
        )
      }
    </RecordScreen>
  );
}

export function StudentProgressScreen({ id }: { id: string }): ReactElement {
  const progress = useStudentProgress(id);
  const transcript = useStudentTranscript(id);
  return (
    <RecordScreen query={useStudentRecord(id)}>
      {record => (
        <ProgressView
          context={record.fullName}
          record={record}
          progress={progress}
          transcript={transcript}
        />
      )}
    </RecordScreen>
  );
}
