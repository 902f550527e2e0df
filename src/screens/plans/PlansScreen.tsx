import { planStatus, type PlanStatus } from '@aulario/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips, ListScreen } from '../../components';
import { NewPlanButton } from '../../components/plans/NewPlanButton';
import { PlanLink } from '../../components/plans/PlanCard';
import { useAccount } from '../../hooks/accounts/useAccount';
import { following } from '../../hooks/loadable';
import { usePlans } from '../../hooks/plans/usePlans';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { useSearch } from '../../hooks/useSearch';

function DirectedPlans(): ReactElement {
  const { t } = useTranslation();
  const programs = usePrograms({ mine: true });
  const directed = programs.data ?? [];
  return (
    <ListScreen
      list={following(programs, usePlans({ mine: true }))}
      renderItem={plan => <PlanLink plan={plan} />}
      empty={{
        icon: 'account-tree',
        message: t(
          directed.length > 0 ? 'plans.empty.director' : 'plans.noProgram',
        ),
      }}
      footer={directed.length > 0 && <NewPlanButton programs={directed} />}
    />
  );
}

function EveryPlan(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const [status, setStatus] = useState<PlanStatus>();
  return (
    <ListScreen
      list={usePlans({ search: search.term, status })}
      search={{ ...search, label: t('plans.searchPrograms') }}
      renderItem={plan => <PlanLink plan={plan} />}
      empty={{ icon: 'account-tree', message: t('plans.empty.registrar') }}
    >
      <FilterChips
        options={planStatus.options.map(value => ({
          value,
          label: t(`plans.log.values.status.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}

export function PlansScreen(): ReactElement {
  return useAccount().activeRole === 'registrar' ? (
    <EveryPlan />
  ) : (
    <DirectedPlans />
  );
}
