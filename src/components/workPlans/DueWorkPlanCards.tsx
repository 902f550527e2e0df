import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFilingBadge } from '../../hooks/workPlans/useFilings';
import { useDueWorkPlans } from '../../hooks/workPlans/useWorkPlans';

export function DueWorkPlanCards(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const badgeOf = useFilingBadge();
  return useDueWorkPlans().data?.map(
    ({ termId, termName, status, comment }) => (
      <Card
        key={termId}
        title={t('workPlans.mine')}
        subtitle={t('registry.termNamed', { name: termName })}
        badge={badgeOf(status)}
        onPress={() => navigate('MyWorkPlan', { termId })}
      >
        <Text numberOfLines={2}>{comment || t('workPlans.toFile')}</Text>
      </Card>
    ),
  );
}
