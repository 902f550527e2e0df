import type { PlanSummary } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const STANDINGS = {
  draft: { icon: 'edit', tone: 'waiting' },
  current: { icon: 'verified', tone: 'good' },
  earlier: { icon: 'history' },
} as const;

function standingOf({ status, current }: PlanSummary): keyof typeof STANDINGS {
  if (status === 'draft') {
    return 'draft';
  }
  return current ? 'current' : 'earlier';
}

interface Props {
  plan: PlanSummary;
  onPress?(): void;
  actions?: ReactNode;
}

export function PlanCard({ plan, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(plan);
  return (
    <Card
      {...card}
      title={plan.programName}
      subtitle={t('plans.planVersion', { version: plan.version })}
      badge={{
        label: t(`plans.log.values.status.${plan.status}`),
        tone: plan.status === 'draft' ? 'neutral' : 'good',
      }}
    >
      <IconRow icon="school">
        {[
          t('plans.courses', { count: plan.courseCount }),
          t('plans.toGraduate', { count: plan.totalCredits }),
        ].join(' · ')}
      </IconRow>
      <IconRow {...STANDINGS[standing]}>
        {t(`plans.standing.${standing}`)}
      </IconRow>
    </Card>
  );
}

/** The card that opens a plan. */
export function PlanLink({ plan }: { plan: PlanSummary }): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <PlanCard plan={plan} onPress={() => navigate('Plan', { id: plan.id })} />
  );
}
