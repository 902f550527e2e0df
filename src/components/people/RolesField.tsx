import type { Role } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  FieldFrame,
  Stack,
  Text,
  toggled,
  type FieldProps,
} from '..';
import { useRoleOptions } from '../../hooks/people/useRoleOptions';

/** Every role, with what it lets a person do. */
export function RolesField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const held: Role[] = field.value;
  return (
    <FieldFrame {...labels} error={fieldState.error?.message}>
      <Stack role="group" aria-label={labels.label} gap="sm">
        {useRoleOptions().map(({ value, label }) => (
          <Checkbox
            key={value}
            label={label}
            aria-label={label}
            detail={
              <Text variant="caption">{t(`people.rights.${value}`)}</Text>
            }
            checked={held.includes(value)}
            onChange={() => field.onChange(toggled(held, value))}
          />
        ))}
      </Stack>
    </FieldFrame>
  );
}
