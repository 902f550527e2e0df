import type { Term } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  RecordScreen,
  Screen,
} from '../../components';
import { TermChips } from '../../components/registry/TermChips';
import { WorkloadCard } from '../../components/workPlans/WorkloadCard';
import { WorkPlanView } from '../../components/workPlans/WorkPlanView';
import { useTermChoice } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMyWorkPlan } from '../../hooks/workPlans/useWorkPlans';

function PlanOfTerm({
  term,
  children,
}: {
  term: Term;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <RecordScreen query={useMyWorkPlan(term.id)}>
      {({ plan, workload }) =>
        plan ? (
          <WorkPlanView plan={plan}>{children}</WorkPlanView>
        ) : (
          <Screen
            context={t('registry.termNamed', { name: term.name })}
            footer={
              <Button
                label={t('workPlans.write')}
                onPress={() => navigate('EditWorkPlan', { termId: term.id })}
              />
            }
          >
            {children}
            <Card>
              <EmptyState
                icon="pie-chart-outline"
                message={t('workPlans.toFile')}
              />
            </Card>
            <WorkloadCard workload={workload} />
          </Screen>
        )
      }
    </RecordScreen>
  );
}

export function MyWorkPlanScreen({
  termId,
}: {
  termId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const choice = useTermChoice(termId);
  return (
    <RecordScreen query={choice.terms}>
      {() =>
        choice.term ? (
          <PlanOfTerm term={choice.term}>
            <TermChips choice={choice} />
          </PlanOfTerm>
        ) : (
          <Screen>
            <EmptyState icon="event" message={t('workPlans.noTerm')} />
          </Screen>
        )
      }
    </RecordScreen>
  );
}
