import type { ReactElement } from 'react';
import { RecordScreen } from '../../components';
import { WorkPlanView } from '../../components/workPlans/WorkPlanView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWorkPlan } from '../../hooks/workPlans/useWorkPlans';

export function WorkPlanScreen({ id }: { id: string }): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <RecordScreen query={useWorkPlan(id)}>
      {plan => <WorkPlanView plan={plan} onDeleted={goBack} />}
    </RecordScreen>
  );
}
