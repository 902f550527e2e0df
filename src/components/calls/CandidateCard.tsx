import {
  callApplicationFlow,
  type CallApplicationSummary,
} from '@aulario/contract';
import type { ReactElement } from 'react';
import { Card, Text } from '..';
import { useStateBadge } from '../../hooks/flows/useStateBadge';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  application: CallApplicationSummary;
  /** Without it, the card shows the whole note. */
  onPress?(): void;
}

export function CandidateCard({ application, onPress }: Props): ReactElement {
  return (
    <Card
      title={application.teacherName}
      subtitle={useFormat().dateTime(application.createdAt)}
      badge={useStateBadge(callApplicationFlow)(application.state)}
      onPress={onPress}
    >
      <Text numberOfLines={onPress && 3}>{application.note}</Text>
    </Card>
  );
}
