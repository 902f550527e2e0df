import type { PersonSummary } from '@aulario/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '..';
import { RoleBadges } from './RoleBadges';

export function PersonCard({
  person,
  children,
  ...card
}: { person: PersonSummary } & ComponentProps<typeof Card>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      {...card}
      title={person.fullName || t('people.unnamed')}
      subtitle={person.email}
      badge={
        person.disabled
          ? { label: t('people.account.badge'), tone: 'bad' }
          : undefined
      }
    >
      {children}
      <RoleBadges roles={person.roles} />
    </Card>
  );
}
