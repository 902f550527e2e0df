import type { Application } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, QueryView, Text, Touchable } from '..';
import { useDocumentPhoto } from '../../hooks/admissions/useApplications';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DocumentImage } from './DocumentImage';

/** What the applicant typed, beside the document to check it against. */
export function ApplicantCard({
  application: { id, fullName, docNumber, email, priorSchool },
}: {
  application: Application;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Card title={fullName}>
      <IconRow icon="badge">{docNumber}</IconRow>
      <IconRow icon="mail-outline">{email}</IconRow>
      <IconRow icon="history-edu">{priorSchool}</IconRow>
      <QueryView query={useDocumentPhoto(id)}>
        {uri => (
          <Touchable
            aria-label={t('admissions.photo.open')}
            onPress={() => navigate('DocumentPhoto', { id })}
          >
            <DocumentImage uri={uri} />
            <Text variant="caption" centered>
              {t('admissions.photo.open')}
            </Text>
          </Touchable>
        )}
      </QueryView>
    </Card>
  );
}
