import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '..';
import { useCalls } from '../../hooks/calls/useCalls';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

/** Shown only while there is a call to which the teacher could still apply. */
export function OpenCallsCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const calls = useCalls({ accepting: true, applied: false, limit: 2 });
  return (
    !!calls.data?.length && (
      <Card title={t('calls.openCalls')}>
        {calls.data.map(({ id, title, deadline }) => (
          <ListRow
            key={id}
            icon="campaign"
            label={title}
            detail={t('calls.applyBy', { date: format.date(deadline) })}
            onPress={() => navigate('Call', { id })}
          />
        ))}
        {calls.hasNextPage && (
          <Button
            variant="plain"
            label={t('calls.seeAll')}
            onPress={() => navigate('Calls')}
          />
        )}
      </Card>
    )
  );
}
