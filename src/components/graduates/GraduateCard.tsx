import type { Graduate } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '..';
import { useFormat } from '../../hooks/useFormat';

export function ConferralRow({ day }: { day: string }): ReactElement {
  const { t } = useTranslation();
  const date = useFormat().date(day);
  return (
    <IconRow icon="workspace-premium">
      {t('graduates.conferredOn', { date })}
    </IconRow>
  );
}

export function JobRow({ graduate }: { graduate: Graduate }): ReactNode {
  const job = [graduate.jobTitle, graduate.employer]
    .filter(Boolean)
    .join(' · ');
  return !!job && <IconRow icon="work-outline">{job}</IconRow>;
}

export function GraduateCard({
  graduate,
  onPress,
  children,
}: {
  graduate: Graduate;
  onPress?(): void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={graduate.fullName || t('people.unnamed')}
      subtitle={graduate.programName}
      onPress={onPress}
    >
      <ConferralRow day={graduate.conferredOn} />
      {children}
    </Card>
  );
}
