import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '../Layout';
import { Text } from '../Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  optional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends FieldLabels {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** The label above a field, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  optional,
  error,
  children,
}: FieldLabels & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {optional && (
          <Text variant="caption">{` ${t('common.optional')}`}</Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="bad">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </Stack>
  );
}
