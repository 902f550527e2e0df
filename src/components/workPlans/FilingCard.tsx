import type { Filing } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFilingBadge } from '../../hooks/workPlans/useFilings';

export function FilingCard({ filing }: { filing: Filing }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { id, planId, programName, totalH } = filing;
  return (
    <Card
      title={filing.fullName || filing.email}
      subtitle={programName ?? t('workPlans.home.none')}
      badge={useFilingBadge()(filing.status)}
      onPress={planId ? () => navigate('WorkPlan', { id: planId }) : undefined}
      actions={
        // Only the registrar's list has teachers without a program.
        !programName && (
          <Button
            variant="outline"
            label={t('workPlans.home.set')}
            onPress={() => navigate('Person', { id })}
          />
        )
      }
    >
      {totalH ? (
        <IconRow icon="schedule">
          {t('workPlans.weekly', { count: totalH })}
        </IconRow>
      ) : (
        <IconRow icon="mail-outline">{filing.email}</IconRow>
      )}
    </Card>
  );
}
