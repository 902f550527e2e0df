import { lateRequisites, type StudyPlan } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButton, IconRow, RemovalButton } from '..';
import {
  useDeletion,
  useNewVersion,
  usePublishPlan,
  type Deletable,
} from '../../hooks/plans/usePlanActions';

export function PublishButton({ plan }: { plan: StudyPlan }): ReactElement {
  const { t } = useTranslation();
  const misplaced = plan.courses.filter(
    course => lateRequisites(plan.courses, course).length > 0,
  );
  return (
    <DecisionButton
      fill
      label={t('plans.publish.action')}
      decision={{
        title: t('plans.publish.title', { version: plan.version }),
        summary: t('plans.publish.summary'),
        children: (
          <>
            <IconRow icon="school">
              {t('plans.toGraduate', { count: plan.totalCredits })}
            </IconRow>
            {misplaced.length > 0 && (
              <IconRow icon="warning-amber" tone="waiting">
                {t('plans.publish.misplaced', { count: misplaced.length })}
              </IconRow>
            )}
          </>
        ),
        irreversible: true,
        confirmLabel: t('plans.publish.action'),
        tone: 'good',
        onConfirm: usePublishPlan(plan.id),
      }}
    />
  );
}

export function NewVersionButton({ plan }: { plan: StudyPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <DecisionButton
      icon="content-copy"
      label={t('plans.newVersion.action')}
      decision={{
        title: t('plans.newVersion.title'),
        summary: t('plans.newVersion.summary', { version: plan.version }),
        confirmLabel: t('plans.newVersion.confirm'),
        onConfirm: useNewVersion(plan.id),
      }}
    />
  );
}

export function DeleteButton({
  summary,
  ...record
}: Deletable & { summary: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RemovalButton
      label={t(`plans.delete.${record.kind}.action`)}
      title={t(`plans.delete.${record.kind}.title`)}
      summary={summary}
      onConfirm={useDeletion(record)}
    />
  );
}
