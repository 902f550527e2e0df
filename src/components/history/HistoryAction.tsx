import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The header action that opens a record's history. */
export function HistoryAction({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="history"
      label={t('history.title')}
      onPress={() => navigation.navigate('RecordHistory', { id })}
    />
  );
}
