import { importNames, type ImportKind } from '@aulario/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Stack } from '..';
import { useImportKinds } from '../../hooks/imports/useImports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import type { IconName } from '../../types/screens';

const ICONS: Record<ImportKind, IconName> = {
  people: 'people',
  rooms: 'meeting-room',
  courses: 'menu-book',
  requisites: 'account-tree',
  'student-records': 'badge',
  results: 'history-edu',
  graduates: 'school',
  sections: 'event-note',
  slots: 'schedule',
  scores: 'grading',
};

export function KindsCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const names = importNames[useLanguage()];
  const kinds = useImportKinds();
  return (
    <Card
      title={t('imports.what')}
      subtitle={kinds.length > 1 ? t('imports.inOrder') : undefined}
    >
      <Stack gap="none">
        {kinds.map(kind => (
          <ListRow
            key={kind}
            icon={ICONS[kind]}
            label={names[kind]}
            detail={t(`imports.kinds.${kind}.holds`)}
            onPress={() => navigate('NewImport', { kind })}
          />
        ))}
      </Stack>
    </Card>
  );
}
