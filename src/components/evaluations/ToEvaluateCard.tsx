import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, ProgressBar } from '..';
import { useSectionsToEvaluate } from '../../hooks/evaluations/useAnswering';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ToEvaluateCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { data: sections = [] } = useSectionsToEvaluate();
  const count = sections.filter(({ answered }) => !answered).length;
  return (
    count > 0 && (
      <Card
        title={t('evaluations.invitation')}
        subtitle={t('evaluations.invitationHint')}
        onPress={() => navigate('EvaluateTeachers')}
      >
        <IconRow icon="rate-review">{t('evaluations.left', { count })}</IconRow>
        <ProgressBar fraction={1 - count / sections.length} />
      </Card>
    )
  );
}
