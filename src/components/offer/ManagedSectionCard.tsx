import type { ManagedSection } from '@aulario/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, Text } from '..';
import { ObstacleNotes } from './ObstacleNotes';
import { SectionRows } from './SectionRows';

const TONES = {
  draft: 'neutral',
  published: 'good',
  closed: 'neutral',
  cancelled: 'bad',
} as const;

interface Props {
  section: ManagedSection;
  /** How many of its clashes are spelled out. All, unless given. */
  maxObstacles?: number;
  onPress?(): void;
  actions?: ReactNode;
}

export function ManagedSectionCard({
  section,
  maxObstacles = Infinity,
  ...card
}: Props): ReactElement {
  const { t } = useTranslation();
  const { obstacles, capacity, enrolled } = section;
  const state = section.cancelledAt ? 'cancelled' : section.status;
  return (
    <Card
      {...card}
      title={section.courseName}
      subtitle={t('offer.codeAndGroup', {
        code: section.courseCode,
        group: section.groupLabel,
      })}
      badge={{
        label: t(`offer.log.values.status.${state}`),
        tone: TONES[state],
      }}
    >
      <SectionRows section={section} />
      {state !== 'cancelled' && (
        <IconRow icon="event-seat">
          {state === 'draft'
            ? t('offer.seats', { count: capacity })
            : t('offer.seatsTaken', { enrolled, count: capacity })}
        </IconRow>
      )}
      <ObstacleNotes obstacles={obstacles.slice(0, maxObstacles)} />
      {obstacles.length > maxObstacles && (
        <Text variant="caption">{t('offer.moreClashes')}</Text>
      )}
    </Card>
  );
}
