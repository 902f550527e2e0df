import { approverRole, roleNames } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Note, NumberField } from '..';
import type { ProcessForm } from '../../hooks/processes/useProcessForm';
import { useLanguage } from '../../hooks/useLanguage';
import { PartCards } from './PartCards';

export function StepCards({
  form: { control, steps },
  fixed,
}: {
  form: ProcessForm;
  fixed?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const names = roleNames[useLanguage()];
  const { errors } = useFormState({ control });
  const roles = approverRole.options.map(value => ({
    value,
    label: names[value],
    detail: t(
      `processes.deciders.${value === 'teacher' || value === 'director' ? value : 'office'}`,
    ),
  }));
  return (
    <PartCards part="steps" list={steps} kinds={roles} fixed={fixed}>
      {(_role, index) => {
        const fault = errors.steps?.[index]?.role?.message;
        return (
          <>
            {!!fault && <Note tone="bad">{fault}</Note>}
            <NumberField
              selectTextOnFocus
              control={control}
              name={`steps.${index}.days`}
              label={t('processes.daysAllowed')}
            />
          </>
        );
      }}
    </PartCards>
  );
}
