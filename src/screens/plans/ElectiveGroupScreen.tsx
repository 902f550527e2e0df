import type { ElectiveGroup } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  NumberField,
  RecordScreen,
  TextField,
} from '../../components';
import { DeleteButton } from '../../components/plans/PlanDecisions';
import { useElectiveGroupForm } from '../../hooks/plans/usePlanForms';
import { usePlan } from '../../hooks/plans/usePlans';
import { NotAvailableScreen } from '../home/NotAvailableScreen';

function ElectiveGroupForm({
  planId,
  group,
}: {
  planId: string;
  group?: ElectiveGroup;
}): ReactElement {
  const { t } = useTranslation();
  const form = useElectiveGroupForm(planId, group);
  return (
    <FormScreen
      form={form}
      context={group?.name}
      below={
        group && (
          <DeleteButton
            kind="group"
            id={group.id}
            form={form}
            summary={t('plans.delete.group.summary')}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('registry.name')}
      />
      <NumberField
        control={form.control}
        name="requiredCredits"
        label={t('plans.group.requiredCredits')}
        hint={t('plans.group.requiredCreditsHint')}
      />
    </FormScreen>
  );
}

export function NewElectiveGroupScreen({
  planId,
}: {
  planId: string;
}): ReactElement {
  return <ElectiveGroupForm planId={planId} />;
}

export function ElectiveGroupScreen({
  planId,
  id,
}: {
  planId: string;
  id: string;
}): ReactElement {
  return (
    <RecordScreen query={usePlan(planId)}>
      {({ electiveGroups }) => {
        const group = electiveGroups.find(each => each.id === id);
        return group ? (
          <ElectiveGroupForm planId={planId} group={group} />
        ) : (
          <NotAvailableScreen />
        );
      }}
    </RecordScreen>
  );
}
