import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton, Text } from '../../components';
import { Doorway, SignOutButton } from '../../components/accounts/Doorway';
import { NameField } from '../../components/accounts/NameField';
import { useNameForm } from '../../hooks/accounts/useProfile';

export function GiveNameScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm();
  return (
    <Doorway>
      <Text variant="title" centered>
        {t('accounts.name.ask')}
      </Text>
      <NameField form={form} />
      <SubmitButton form={form} label={t('common.continue')} />
      <SignOutButton />
    </Doorway>
  );
}
