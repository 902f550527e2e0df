import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '..';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function EmptySchedule(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return useAccount().activeRole === 'teacher' ? (
    <EmptyState icon="calendar-month" message={t('schedule.empty.teacher')} />
  ) : (
    <EmptyState
      icon="calendar-month"
      message={t('schedule.empty.student')}
      action={{
        label: t('schedule.seeOffer'),
        onPress: () => navigate('Enrollment'),
      }}
    />
  );
}
