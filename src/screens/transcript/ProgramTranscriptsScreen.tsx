import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentRecordList } from '../../components/registry/StudentRecordList';

export function ProgramTranscriptsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StudentRecordList
      opens="StudentTranscript"
      emptyMessage={t('transcript.empty.program')}
    />
  );
}
