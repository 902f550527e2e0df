import type { SubmissionCounts } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, ProgressBar, QueryStatus, Row, Text } from '..';
import { useSubmissionCounts } from '../../hooks/grades/useGradeBooks';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function Progress({ submitted, unsubmitted }: SubmissionCounts): ReactNode {
  const { t } = useTranslation();
  const total = submitted + unsubmitted;
  return unsubmitted === 0 ? (
    <IconRow icon="check-circle" tone="good">
      {t('grades.allSubmitted')}
    </IconRow>
  ) : (
    <>
      <IconRow icon="pending-actions" tone="waiting">
        {t('grades.submissions.pending', { count: unsubmitted })}
      </IconRow>
      <Row wrap>
        <ProgressBar fraction={submitted / total} />
        <Text variant="caption">
          {t('grades.submissions.progress', { submitted, total })}
        </Text>
      </Row>
    </>
  );
}

/** Hidden until a section of the term has students. */
export function SubmissionsCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { term } = useTermChoice(undefined, each => each.gradesOpen);
  const query = useSubmissionCounts(term?.id);
  const counts = query.data;
  if (!term || (counts && counts.submitted + counts.unsubmitted === 0)) {
    return null;
  }
  return (
    <Card
      title={t('grades.submissions.title')}
      subtitle={t('registry.termNamed', { name: term.name })}
      onPress={
        counts && (() => navigate('GradeSubmissions', { termId: term.id }))
      }
    >
      {counts ? <Progress {...counts} /> : <QueryStatus query={query} />}
    </Card>
  );
}
