import {
  addDays,
  clockTime,
  nextClass,
  type NextClass,
} from '@aulario/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconRow, QueryView, shownData, Text, type BadgeProps } from '..';
import { useCampusClock } from '../../hooks/registry/useCampusClock';
import { useMySchedule } from '../../hooks/schedule/useMySchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { EmptySchedule } from './EmptySchedule';

function badgeOf(
  { isUnderWay, date, startMin }: NextClass,
  today: string,
  t: TFunction,
): BadgeProps | undefined {
  if (isUnderWay) {
    return { label: t('schedule.underWay'), tone: 'good' };
  }
  if (date === today) {
    const time = clockTime(startMin);
    return { label: t('schedule.nextAt', { time }), tone: 'info' };
  }
  return date === addDays(today, 1)
    ? { label: t('schedule.tomorrow'), tone: 'neutral' }
    : undefined;
}

export function NextClassCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const now = useCampusClock();
  const { choice, sections } = useMySchedule();
  const shown = shownData(sections);

  if (!choice.term || !shown?.length) {
    return (
      <Card title={t('schedule.title')}>
        <QueryView query={sections}>{() => <EmptySchedule />}</QueryView>
      </Card>
    );
  }

  const next = nextClass(shown, choice.term, now);
  const hasTimes = shown.some(({ slots }) => slots.length > 0);
  return (
    <Card
      title={t('schedule.title')}
      badge={next && badgeOf(next, now.date, t)}
      onPress={() => navigate('MySchedule')}
    >
      {next ? (
        <>
          <Text variant="heading">{next.section.courseName}</Text>
          {next.date !== now.date && (
            <IconRow icon="event">{format.longDay(next.date)}</IconRow>
          )}
          <IconRow icon="place">
            {`${next.roomName ?? t('offer.lacks.room')} · ${clockTime(next.startMin)}–${clockTime(next.endMin)}`}
          </IconRow>
        </>
      ) : (
        <Text>{t(hasTimes ? 'schedule.noneLeft' : 'schedule.noTimes')}</Text>
      )}
    </Card>
  );
}
