import { applicationFlow, type Application } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function OwnApplicationCard({
  application: { id, programName, termName, state },
}: {
  application: Application;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const badgeOf = useStateBadge(applicationFlow);
  return (
    <Card
      title={programName}
      subtitle={t('registry.termNamed', { name: termName })}
      badge={badgeOf(state)}
      onPress={() => navigate('Application', { id })}
    >
      <Text>{t(`admissions.next.${state}`)}</Text>
    </Card>
  );
}
