import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordChips } from '../../components/registry/RecordChips';
import { TranscriptList } from '../../components/transcript/TranscriptList';
import { useAccount } from '../../hooks/accounts/useAccount';
import {
  useMyTranscript,
  useStudentTranscript,
} from '../../hooks/transcript/useTranscript';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TranscriptScreen({
  recordId,
}: {
  recordId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { choice, transcript } = useMyTranscript(recordId);
  const isStudying = useAccount().activeRole === 'student' && !!choice.record;
  const action = {
    label: t('transcript.grades.title'),
    onPress: () => navigate('MyGrades'),
  };
  return (
    <TranscriptList
      transcript={transcript}
      empty={
        isStudying
          ? { message: t('transcript.empty.student'), action }
          : { message: t('transcript.empty.unrecorded') }
      }
    >
      <RecordChips choice={choice} />
    </TranscriptList>
  );
}

export function StudentTranscriptScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TranscriptList
      transcript={useStudentTranscript(id)}
      empty={{ message: t('transcript.empty.staff') }}
    />
  );
}
