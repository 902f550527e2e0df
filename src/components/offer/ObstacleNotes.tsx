import { describeReason, type Obstacle } from '@aulario/contract';
import type { ReactNode } from 'react';
import { Note, Stack } from '..';
import { useLanguage } from '../../hooks/useLanguage';

export function ObstacleNotes({
  obstacles,
}: {
  obstacles: Obstacle[];
}): ReactNode {
  const language = useLanguage();
  return (
    obstacles.length > 0 && (
      <Stack aria-live="polite" gap="xs">
        {obstacles.map((obstacle, index) => (
          <Note key={index} tone={obstacle.blocking ? 'bad' : 'waiting'}>
            {describeReason(obstacle, language)}
          </Note>
        ))}
      </Stack>
    )
  );
}
