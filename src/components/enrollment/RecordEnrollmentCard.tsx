import type { RecordEnrollment } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import { useFormat } from '../../hooks/useFormat';
import { DropButton } from './DropButton';

const TONES = { active: 'info', dropped: 'neutral' } as const;

export function RecordEnrollmentCard({
  enrollment,
}: {
  enrollment: RecordEnrollment;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { courseName, status, hasResult, createdAt, droppedAt, dropReason } =
    enrollment;
  return (
    <Card
      title={courseName}
      subtitle={[
        enrollment.courseCode,
        t('schedule.groupNamed', { label: enrollment.groupLabel }),
        enrollment.termName,
      ].join(' · ')}
      badge={
        hasResult
          ? { label: t('enrollment.record.graded'), tone: 'good' }
          : {
              label: t(`enrollment.log.values.enrollment.${status}`),
              tone: TONES[status],
            }
      }
      actions={
        status === 'active' &&
        !hasResult && (
          <DropButton byRegistrar seat={enrollment} course={courseName} />
        )
      }
    >
      <IconRow icon="event-available">
        {t('enrollment.record.enrolledOn', {
          when: format.dateTime(createdAt),
        })}
      </IconRow>
      {!!droppedAt && (
        <IconRow icon="event-busy">
          {t('enrollment.record.droppedOn', {
            when: format.dateTime(droppedAt),
          })}
        </IconRow>
      )}
      {!!dropReason && <IconRow icon="notes">{dropReason}</IconRow>}
    </Card>
  );
}
