import {
  describeReason,
  FULL_WEIGHT,
  totalWeight,
  type GradeBook,
} from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Note } from '..';
import { isGradable } from '../../hooks/grades/scoreEdits';
import { useGradeWording } from '../../hooks/grades/useGradeWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';

/** Why the book is locked and who can open it, or why and until when it is reopened. */
export function WindowNote({ book }: { book: GradeBook }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const date = book.reopenedUntil && format.date(book.reopenedUntil);

  if (book.state === 'open') {
    return null;
  }
  if (book.state === 'reopened') {
    return (
      <Note tone="waiting" icon="lock-open">
        {t('grades.reopen.note', { date, reason: book.reopenReason })}
      </Note>
    );
  }
  const code = book.state === 'submitted' ? 'grades_locked' : 'grades_closed';
  return (
    <Note tone="neutral" icon="lock-outline">
      {date
        ? t('grades.reopen.ended', { date })
        : describeReason({ code }, language)}
    </Note>
  );
}

/** What the assessments lack before there can be final scores. */
export function AssessmentsNote({ book }: { book: GradeBook }): ReactNode {
  const { t } = useTranslation();
  const words = useGradeWording();
  const { navigate } = useAppNavigation();
  const mayEdit = book.teaches && isGradable(book);
  const edit = (): void => navigate('Assessments', { id: book.id });
  const total = totalWeight(book.assessments);

  if (book.assessments.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="percent"
          title={t('grades.assessments.none')}
          message={t(
            mayEdit
              ? 'grades.assessments.startHint'
              : 'grades.assessments.waitHint',
          )}
          action={
            mayEdit
              ? { label: t('grades.assessments.start'), onPress: edit }
              : undefined
          }
        />
      </Card>
    );
  }
  return (
    total !== FULL_WEIGHT && (
      <Note
        tone="waiting"
        action={
          mayEdit && (
            <Button
              variant="plain"
              tone="waiting"
              label={t('common.edit')}
              onPress={edit}
            />
          )
        }
      >
        {t('grades.assessments.total', { total: words.percent(total) })}
      </Note>
    )
  );
}
