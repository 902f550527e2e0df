import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components';
import { NameField } from '../../components/accounts/NameField';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useNameForm } from '../../hooks/accounts/useProfile';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ChangeNameScreen(): ReactElement {
  const form = useNameForm(useAccount().me.fullName, {
    success: useTranslation().t('accounts.name.saved'),
    onDone: useAppNavigation().goBack,
  });
  return (
    <FormScreen form={form}>
      <NameField form={form} />
    </FormScreen>
  );
}
