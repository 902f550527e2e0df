import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '..';
import type { ApiForm } from '../../hooks/useApiForm';

export function NameField({
  form,
}: {
  form: ApiForm<{ fullName: string }>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="fullName"
      label={t('accounts.name.label')}
      hint={t('accounts.name.hint')}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      onSubmitEditing={form.submit}
    />
  );
}
