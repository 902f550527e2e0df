import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, SectionTitle } from '../../components';
import { ImportCard } from '../../components/imports/ImportCard';
import { KindsCard } from '../../components/imports/KindsCard';
import { useImports } from '../../hooks/imports/useImports';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function ImportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <ListScreen
      list={useImports()}
      renderItem={summary => (
        <ImportCard
          summary={summary}
          onPress={() => navigate('Import', { id: summary.id })}
        />
      )}
      empty={{ icon: 'upload-file', message: t('imports.noneYet') }}
    >
      <KindsCard />
      <SectionTitle>{t('imports.recent')}</SectionTitle>
    </ListScreen>
  );
}
