import type { ReactElement } from 'react';
import { IconRow, Text } from '..';
import { useDueWording } from '../../hooks/reminders/useDueWording';

export function DueRow({ due }: { due: string }): ReactElement {
  const { words, tone } = useDueWording(due);
  return (
    <IconRow icon={tone === 'bad' ? 'event-busy' : 'alarm'} tone={tone}>
      {words}
    </IconRow>
  );
}

export function DueCaption({ due }: { due: string }): ReactElement {
  const { words, tone } = useDueWording(due);
  return (
    <Text variant="caption" tone={tone}>
      {words}
    </Text>
  );
}
