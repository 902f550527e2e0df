import type { GradeBookSummary, GradingState } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, ProgressBar, Row, Text } from '..';
import type { Tone } from '../../config/theme';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

export const STATE_TONES: Record<GradingState, Tone> = {
  open: 'info',
  reopened: 'waiting',
  closed: 'neutral',
  submitted: 'good',
};

export function GradeBookCard({
  book,
}: {
  book: GradeBookSummary;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGradeWording();
  const { navigate } = useAppNavigation();
  const { id, state, enrolled, reopenedUntil } = book;

  return (
    <Card
      title={book.courseName}
      subtitle={[
        book.courseCode,
        t('schedule.groupNamed', { label: book.groupLabel }),
        t('grades.students', { count: enrolled }),
      ].join(' · ')}
      badge={{ label: t(`grades.states.${state}`), tone: STATE_TONES[state] }}
      onPress={() => navigate('GradeBook', { id })}
    >
      {!book.teaches && (
        <IconRow icon="person">
          {book.teacherName ?? t('offer.lacks.teacher')}
        </IconRow>
      )}
      {state === 'reopened' && !!reopenedUntil && (
        <IconRow icon="lock-open" tone="waiting">
          {t('grades.reopen.until', { date: format.date(reopenedUntil) })}
        </IconRow>
      )}
      {state !== 'submitted' && (
        <Row wrap>
          <ProgressBar
            fraction={book.scoreCount / (enrolled * book.assessmentCount)}
          />
          <Text variant="caption">{words.progress(book)}</Text>
        </Row>
      )}
    </Card>
  );
}
