import { requestFlow } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useRequestsUnderWay } from '../../hooks/requests/useRequests';
import { useRequestWording } from '../../hooks/requests/useRequestWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** It shows only while there are some. */
export function RequestsUnderWayCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const badgeOf = useStateBadge(requestFlow);
  const wording = useRequestWording();
  const requests = useRequestsUnderWay().data;
  return (
    !!requests?.length && (
      <Card title={t('requests.underWay')}>
        {requests.map(request => (
          <ListRow
            key={request.id}
            label={request.name}
            detail={wording.step(request)}
            trailing={<Badge {...badgeOf(request.status)} />}
            onPress={() => navigate('Request', { id: request.id })}
          />
        ))}
      </Card>
    )
  );
}
