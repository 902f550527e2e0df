import { weekdayName, type Section } from '@aulario/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '..';
import type { Week } from '../../hooks/schedule/useWeek';
import { useLanguage } from '../../hooks/useLanguage';
import { MeetingRow } from './MeetingRow';

export function Agenda({
  week: { days, now },
  onOpen,
}: {
  week: Week;
  onOpen(section: Section): void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = { label: t('schedule.today'), tone: 'info' } as const;
  return days
    .filter(({ blocks }) => blocks.length > 0)
    .map(({ weekday, blocks }) => (
      <Card
        key={weekday}
        title={weekdayName(weekday, language)}
        badge={weekday === now?.weekday ? today : undefined}
      >
        {blocks.map(({ time }, index) => (
          <MeetingRow key={index} meeting={time} onOpen={onOpen} />
        ))}
      </Card>
    ));
}
