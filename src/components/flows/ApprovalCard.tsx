import { flowOf, type PendingApproval } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useShell } from '../../hooks/useShell';

export function ApprovalCard({
  approval,
}: {
  approval: PendingApproval;
}): ReactElement {
  const { t } = useTranslation();
  const { openLink } = useShell();
  const language = useLanguage();
  const badgeOf = useStateBadge(approval);
  const when = useFormat().dateTime(approval.since);
  const flow = flowOf(approval.subject);
  return (
    <Card
      title={approval.name}
      subtitle={flow?.name[language].one}
      badge={badgeOf(approval.state)}
      onPress={() => openLink(`${flow?.path}/${approval.id}`)}
    >
      {!!approval.detail && <IconRow icon="notes">{approval.detail}</IconRow>}
      <IconRow icon="schedule">{t('flows.since', { when })}</IconRow>
    </Card>
  );
}
