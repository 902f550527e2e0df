import type { DegreeAudit } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note, QueryView } from '..';
import { useProgramAudit } from '../../hooks/graduates/useConferral';

/** What an exception for this person would pass over. */
export function AuditNote(props: {
  userId: string;
  programId: string;
}): ReactElement {
  const { t } = useTranslation();
  const describe = (audit: DegreeAudit): string =>
    audit.complete
      ? t('graduates.exception.complete')
      : t('graduates.exception.lacking', {
          credits: audit.remainingCredits,
          courses: audit.missingCourses,
        });
  return (
    <QueryView query={useProgramAudit(props)}>
      {audit => (
        <Note tone="info">
          {audit ? describe(audit) : t('graduates.exception.noRecord')}
        </Note>
      )}
    </QueryView>
  );
}
