import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '..';
import { useHolds } from '../../hooks/registration/useHolds';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function RecordHoldsRow({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const count = useHolds({ recordId: id }).data?.length;
  return (
    <ListRow
      icon="lock-outline"
      label={t('registration.holds.title')}
      trailing={
        count ? (
          <Badge
            tone="bad"
            label={t('registration.holds.inForce', { count })}
          />
        ) : undefined
      }
      onPress={() => navigate('RecordHolds', { id })}
    />
  );
}
