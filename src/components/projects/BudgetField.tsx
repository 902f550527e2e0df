import { typedMoney } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '..';
import { useMoney } from '../../hooks/projects/useMoney';
import type { ProjectValues } from '../../hooks/projects/useProjectForm';

const EXAMPLE = 12_500_000;

/** Takes an amount however it is typed, and says how it was read. */
export function BudgetField({
  control,
}: {
  control: Control<ProjectValues>;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const read = typedMoney.safeParse(useWatch({ control, name: 'budget' }));
  return (
    <TextField
      control={control}
      name="budget"
      icon="payments"
      inputMode="decimal"
      maxLength={24}
      label={t('projects.log.fields.budget')}
      hint={t(
        read.success ? 'projects.budget.read' : 'projects.budget.example',
        { amount: money(read.data ?? EXAMPLE) },
      )}
    />
  );
}
