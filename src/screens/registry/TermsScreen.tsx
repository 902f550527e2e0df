import { termWindows } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ListScreen, Row } from '../../components';
import { TermCard } from '../../components/registry/TermCard';
import { useTerms } from '../../hooks/registry/useTerms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListScreen
      list={useTerms()}
      renderItem={term => (
        <TermCard term={term} onPress={() => navigate('Term', { id: term.id })}>
          <Row wrap gap="xs">
            {termWindows
              .filter(window => term[window])
              .map(window => (
                <Badge
                  key={window}
                  tone="info"
                  label={t(`registry.log.fields.${window}`)}
                />
              ))}
          </Row>
        </TermCard>
      )}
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
