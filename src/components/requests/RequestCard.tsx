import { requestFlow, type RequestSummary } from '@aulario/contract';
import type { ReactElement } from 'react';
import { Card, IconRow } from '..';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useRequestWording } from '../../hooks/requests/useRequestWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';

export function RequestCard({
  request,
}: {
  request: RequestSummary;
}): ReactElement {
  const { navigate } = useAppNavigation();
  const badgeOf = useStateBadge(requestFlow);
  const wording = useRequestWording();
  const isOwn = useAccount().me.id === request.requesterId;
  const when = useFormat().dateTime(request.since);
  const step = wording.step(request);
  return (
    <Card
      title={request.name}
      subtitle={request.reference}
      badge={badgeOf(request.status)}
      onPress={() => navigate('Request', { id: request.id })}
    >
      {!isOwn && (
        <IconRow icon="person-outline">{request.requesterName}</IconRow>
      )}
      {request.section && (
        <IconRow icon="menu-book">{wording.section(request.section)}</IconRow>
      )}
      {!!step && <IconRow icon="hourglass-top">{step}</IconRow>}
      {request.status === 'returned' && !!request.comment && (
        <IconRow icon="undo" tone="waiting">
          {request.comment}
        </IconRow>
      )}
      <IconRow icon="schedule">{when}</IconRow>
    </Card>
  );
}
