import { workPlanFlow, type WorkPlan } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DecisionButton, Note } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftDeletion } from '../../hooks/workPlans/useWorkPlans';
import { FlowScreen } from '../flows/FlowScreen';
import { HistoryAction } from '../history/HistoryAction';
import { HoursSplit } from './HoursSplit';
import { WorkloadCard } from './WorkloadCard';

interface Props {
  plan: WorkPlan;
  onDeleted?(): void;
}

function AuthorButtons({ plan, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const deleteDraft = useDraftDeletion(plan.id, onDeleted);
  return (
    <>
      {plan.status === 'draft' && (
        <DecisionButton
          variant="plain"
          tone="bad"
          label={t('common.delete')}
          decision={{
            title: t('workPlans.delete.title'),
            summary: t('workPlans.delete.summary'),
            confirmLabel: t('common.delete'),
            tone: 'bad',
            onConfirm: deleteDraft,
          }}
        />
      )}
      <Button
        variant="outline"
        label={t('workPlans.editHours')}
        onPress={() => navigate('EditWorkPlan', { termId: plan.termId })}
      />
    </>
  );
}

/** A plan's whole screen. Its children stand above the plan. */
export function WorkPlanView({
  plan,
  onDeleted,
  children,
}: Props & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const badge = useStateBadge(workPlanFlow)(plan.state);
  return (
    <FlowScreen
      flow={workPlanFlow}
      record={plan}
      name={`${plan.teacherName} · ${plan.termName}`}
      context={t('registry.termNamed', { name: plan.termName })}
      action={<HistoryAction id={plan.id} />}
    >
      {children}
      <Card
        title={plan.teacherName}
        subtitle={plan.programName ?? t('workPlans.home.none')}
        badge={badge}
        actions={
          plan.moves.includes('submit') && (
            <AuthorButtons plan={plan} onDeleted={onDeleted} />
          )
        }
      >
        {!!plan.comment && (
          <Note icon="chat-bubble-outline" tone={badge.tone}>
            {plan.comment}
          </Note>
        )}
        <HoursSplit hours={plan} />
      </Card>
      <WorkloadCard workload={plan.workload} teachingH={plan.teachingH} />
    </FlowScreen>
  );
}
