import type { Program } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, ListScreen } from '../../components';
import { usePrograms } from '../../hooks/registry/usePrograms';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSearch } from '../../hooks/useSearch';

function ProgramCard({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Card
      title={program.name}
      subtitle={`${program.code} · ${t(`registry.log.values.level.${program.level}`)}`}
      onPress={() => navigate('Program', { id: program.id })}
    >
      <IconRow
        icon="person-outline"
        tone={program.directorId ? undefined : 'waiting'}
      >
        {program.directorName ?? t('registry.programs.noDirector')}
      </IconRow>
      {!program.currentPlanId && (
        <IconRow icon="account-tree" tone="waiting">
          {t('registry.programs.noPlan')}
        </IconRow>
      )}
    </Card>
  );
}

export function ProgramListScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const search = useSearch();
  return (
    <ListScreen
      list={usePrograms({ search: search.term })}
      search={{ ...search, label: t('registry.nameOrCode') }}
      renderItem={program => <ProgramCard program={program} />}
      empty={{ icon: 'school', message: t('registry.programs.empty') }}
      footer={
        <Button
          icon="add"
          label={t('registry.programs.add')}
          onPress={() => navigate('NewProgram')}
        />
      }
    />
  );
}
