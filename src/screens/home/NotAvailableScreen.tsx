import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function NotAvailableScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen action={null}>
      <EmptyState
        icon="lock-outline"
        title={t('home.noAccess')}
        message={t('home.noAccessHint')}
        action={{
          label: t('home.goHome'),
          onPress: useAppNavigation().popToTop,
        }}
      />
    </Screen>
  );
}
