import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen } from '../../components';
import { CertificateCard } from '../../components/certificates/CertificateCard';
import {
  useCertificates,
  useMyCertificates,
} from '../../hooks/certificates/useCertificates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

export function MyCertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListScreen
      list={useMyCertificates()}
      renderItem={certificate => <CertificateCard certificate={certificate} />}
      empty={{ icon: 'verified', message: t('certificates.mine.empty') }}
      footer={
        <Button
          icon="add"
          label={t('certificates.request.title')}
          onPress={() => navigate('NewCertificate')}
        />
      }
    />
  );
}

export function CertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <ListScreen
      list={useCertificates(search.term)}
      search={{ ...search, label: t('registry.nameOrCode') }}
      renderItem={certificate => (
        <CertificateCard managed certificate={certificate} />
      )}
      empty={{ icon: 'verified', message: t('certificates.empty') }}
    />
  );
}
