import { legalCaseFlow, type LegalCaseSummary } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CopyRow, IconRow } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { DueRow } from '../reminders/DueRow';

interface Props {
  matter: LegalCaseSummary;
  /** Given in a list. Without it the card heads the case's own screen. */
  onPress?(): void;
  actions?: ReactNode;
}

export function LegalCaseCard({ matter, ...card }: Props): ReactElement {
  const { t } = useTranslation();
  const badgeOf = useStateBadge(legalCaseFlow);
  const kind = t(`legal.log.values.kind.${matter.kind}`);
  const isListed = !!card.onPress;
  return (
    <Card
      {...card}
      title={matter.title}
      subtitle={isListed ? `${kind} · ${matter.reference}` : kind}
      badge={badgeOf(matter.status)}
    >
      {!isListed && (
        <CopyRow label={t('legal.reference')} text={matter.reference} />
      )}
      <IconRow icon="groups">{matter.parties}</IconRow>
      <IconRow icon="person-outline">
        {t('legal.ownedBy', { name: matter.ownerName })}
      </IconRow>
      {matter.dueDate !== null && matter.status !== 'closed' && (
        <DueRow due={matter.dueDate} />
      )}
    </Card>
  );
}
