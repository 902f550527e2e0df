import {
  layOutWeek,
  meetingsOf,
  meetsThisWeek,
  type CampusTime,
  type Meeting,
  type Section,
  type Term,
  type WeekLayout,
} from '@aulario/contract';
import { useTranslation } from 'react-i18next';
import { accentAt, type Accent } from '../../config/theme';
import { useCampusClock } from '../registry/useCampusClock';
import { useFormat } from '../useFormat';

export interface WeekMeeting extends Meeting {
  accent: Accent;
  /** In words, when it has dates of its own. */
  dates: string | undefined;
  /** Its own dates leave this week out. */
  isOff: boolean;
}

export interface Week extends WeekLayout<WeekMeeting> {
  meetings: WeekMeeting[];
  withoutSlots: Section[];
  /** Undefined outside the term. */
  now: CampusTime | undefined;
  /** Why the classes do not meet, outside the term. */
  notice: string | undefined;
}

export function useWeek(sections: Section[], term: Term): Week {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useCampusClock();
  const isAhead = clock.date < term.start;
  const now = isAhead || clock.date > term.end ? undefined : clock;

  const meetings = meetingsOf(sections).map(meeting => {
    const { section, startDate, endDate } = meeting;
    const isDated = !!(startDate ?? endDate);
    return {
      ...meeting,
      accent: accentAt(sections.indexOf(section)),
      isOff: isDated && !!now && !meetsThisWeek(meeting, term, now),
      dates: isDated
        ? [...new Set([startDate ?? term.start, endDate ?? term.end])]
            .map(format.date)
            .join(' – ')
        : undefined,
    };
  });
  const notice = isAhead
    ? t('schedule.termStarts', { date: format.date(term.start) })
    : t('schedule.termEnded', { date: format.date(term.end) });

  return {
    ...layOutWeek(meetings),
    meetings,
    withoutSlots: sections.filter(({ slots }) => slots.length === 0),
    now,
    notice: now ? undefined : notice,
  };
}
