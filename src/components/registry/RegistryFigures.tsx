import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, QueryView, TileGrid } from '..';
import { useRegistryCounts } from '../../hooks/registry/useRegistryCounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

export function RegistryFigures(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { number } = useFormat();
  return (
    <QueryView query={useRegistryCounts()}>
      {counts => (
        <TileGrid>
          <FigureTile
            accent="indigo"
            icon="badge"
            figure={number(counts.activeStudents)}
            label={t('registry.students.active')}
            onPress={() => navigate('StudentRecords', { status: 'active' })}
          />
          <FigureTile
            accent="green"
            icon="co-present"
            figure={number(counts.teachers)}
            label={t('registry.teachers')}
            onPress={() => navigate('People', { role: 'teacher' })}
          />
          <FigureTile
            accent="sky"
            icon="school"
            figure={number(counts.programs)}
            label={t('registry.programs.title')}
            onPress={() => navigate('Programs')}
          />
          <FigureTile
            accent="violet"
            icon="meeting-room"
            figure={number(counts.rooms)}
            label={t('registry.rooms.title')}
            onPress={() => navigate('Rooms')}
          />
        </TileGrid>
      )}
    </QueryView>
  );
}
