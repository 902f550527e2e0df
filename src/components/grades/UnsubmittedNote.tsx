import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, QueryView } from '..';
import { useSubmissionCounts } from '../../hooks/grades/useGradeBooks';

export function UnsubmittedNote({ termId }: { termId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useSubmissionCounts(termId)}>
      {({ unsubmitted: count }) =>
        count > 0 && (
          <Note tone="waiting">
            {t('grades.submissions.pending', { count })}
          </Note>
        )
      }
    </QueryView>
  );
}
