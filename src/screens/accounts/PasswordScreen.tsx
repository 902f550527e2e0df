import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, PasswordField, Text } from '../../components';
import { useAccount } from '../../hooks/accounts/useAccount';
import { usePasswordForm } from '../../hooks/accounts/useProfile';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useAccount().me;
  const form = usePasswordForm(hasPassword);
  return (
    <FormScreen form={form}>
      <Text>
        {t(
          hasPassword
            ? 'accounts.password.changeHint'
            : 'accounts.password.setHint',
        )}
      </Text>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('accounts.password.current')}
          autoComplete="current-password"
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.password.new')}
        hint={t('accounts.password.hint')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
