import type { Program } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, FailureNote, QueryView } from '..';
import { useStartPlan } from '../../hooks/plans/usePlanActions';
import { usePlans } from '../../hooks/plans/usePlans';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { useRefresh } from '../../hooks/useRefresh';
import { PlanLink } from './PlanCard';

function NoProgramCard(): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useRefresh();
  return (
    <Card>
      <EmptyState
        icon="school"
        message={t('plans.noProgram')}
        action={{
          label: t('plans.checkAgain'),
          disabled: isRefreshing,
          onPress: refresh,
        }}
      />
    </Card>
  );
}

function NoPlanCard({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const start = useStartPlan();
  return (
    <Card title={program.name}>
      <EmptyState
        icon="account-tree"
        message={t('plans.empty.director')}
        action={{
          label: t('plans.start'),
          write: start,
          onPress: () => start.mutate(program.id),
        }}
      />
      <FailureNote error={start.error} />
    </Card>
  );
}

function ProgramPlanCard({ program }: { program: Program }): ReactElement {
  return (
    <QueryView query={usePlans({ programId: program.id })}>
      {plans => {
        const plan = plans.find(({ status }) => status === 'draft') ?? plans[0];
        return plan ? (
          <PlanLink plan={plan} />
        ) : (
          <NoPlanCard program={program} />
        );
      }}
    </QueryView>
  );
}

/** For each of a director's programs: the draft to finish, or else the plan in force. */
export function DirectorPlanCards(): ReactElement {
  return (
    <QueryView query={usePrograms({ mine: true })}>
      {programs =>
        programs.length > 0 ? (
          programs.map(program => (
            <ProgramPlanCard key={program.id} program={program} />
          ))
        ) : (
          <NoProgramCard />
        )
      }
    </QueryView>
  );
}
