import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListScreen } from '../../components';
import { TermLink } from '../../components/registry/TermCard';
import { useTerms } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListScreen
      list={useTerms()}
      renderItem={term => <TermLink term={term} />}
      empty={{ icon: 'date-range', message: t('registry.terms.empty') }}
      footer={
        <Button
          icon="add"
          label={t('registry.terms.add')}
          onPress={() => navigate('NewTerm')}
        />
      }
    />
  );
}
