import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, IconRow, ListRow, QueryView } from '..';
import { colors } from '../../config/theme';
import { usePendingKinds } from '../../hooks/flows/usePending';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

export function PendingCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { number } = useFormat();
  return (
    <Card title={t('flows.pending')}>
      <QueryView query={usePendingKinds()}>
        {kinds =>
          kinds.length === 0 ? (
            <IconRow icon="task-alt">{t('flows.upToDate')}</IconRow>
          ) : (
            kinds.map(({ subject, label, count }) => (
              <ListRow
                key={subject}
                icon="pending-actions"
                label={label}
                onPress={() => navigate('PendingApprovals', { subject })}
                trailing={
                  <>
                    <Badge tone="waiting" label={number(count)} />
                    <Icon name="chevron-right" color={colors.muted} />
                  </>
                }
              />
            ))
          )
        }
      </QueryView>
    </Card>
  );
}

/** For roles whose day is not mostly approvals: it shows only while something waits. */
export function OccasionalPendingCard(): ReactNode {
  return !!usePendingKinds().data?.length && <PendingCard />;
}
