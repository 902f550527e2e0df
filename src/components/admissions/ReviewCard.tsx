import { applicationFlow, type Application } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Text } from '..';
import type { BulkMove, Selectable } from '../../hooks/flows/useBulkMove';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { BulkCheckbox } from '../flows/BulkControls';

export function toSelectable({ id, fullName, moves }: Application): Selectable {
  return { id, moves, name: fullName };
}

export function ReviewCard({
  application,
  bulk,
}: {
  application: Application;
  bulk: BulkMove;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const sentAt = useFormat().dateTime(application.createdAt);
  const badgeOf = useStateBadge(applicationFlow);
  const record = toSelectable(application);
  return (
    <Card
      title={application.fullName}
      subtitle={application.reference}
      badge={badgeOf(application.state)}
      onPress={() => navigate('Application', { id: application.id })}
      actions={
        <>
          <Text variant="caption" fill>
            {sentAt}
          </Text>
          {bulk.canSelect(record) && (
            <BulkCheckbox
              bulk={bulk}
              records={[record]}
              label={t('flows.bulk.select')}
              aria-label={`${t('flows.bulk.select')}: ${record.name}`}
            />
          )}
        </>
      }
    >
      <IconRow icon="school">{application.programName}</IconRow>
      <IconRow icon="history-edu">{application.priorSchool}</IconRow>
    </Card>
  );
}
