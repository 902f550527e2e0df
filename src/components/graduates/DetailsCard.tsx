import type { Graduate } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow } from '..';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { JobRow } from './GraduateCard';

export function DetailsCard({
  graduate,
}: {
  graduate: Graduate;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { me, roles } = useAccount();
  const { id, userId, occupation, contactEmail, phone, city, updatedAt } =
    graduate;
  return (
    <Card
      title={t('graduates.details.title')}
      subtitle={
        updatedAt
          ? t('graduates.details.updated', { when: format.dateTime(updatedAt) })
          : undefined
      }
      actions={
        (userId === me.id || roles.includes('registrar')) && (
          <Button
            fill
            variant="outline"
            label={t('graduates.details.edit')}
            onPress={() => navigate('EditGraduate', { id })}
          />
        )
      }
    >
      <IconRow icon="person-outline" tone={occupation ? undefined : 'waiting'}>
        {t(`graduates.occupations.${occupation ?? 'unknown'}`)}
      </IconRow>
      <JobRow graduate={graduate} />
      {!!contactEmail && <IconRow icon="mail-outline">{contactEmail}</IconRow>}
      {!!phone && <IconRow icon="phone">{phone}</IconRow>}
      {!!city && <IconRow icon="place">{city}</IconRow>}
    </Card>
  );
}
