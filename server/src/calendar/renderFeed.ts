import {
  clockTime,
  meetingDates,
  type Language,
  type Section,
  type Term,
} from '@aulario/contract';
import { ICalCalendar, ICalEventRepeatingFreq } from 'ical-generator';
import { describeTimeZone } from './timeZone';

export interface Feed {
  institution: string | null;
  timeZone: string;
  language: Language;
  classes: { section: Section; term: Pick<Term, 'start' | 'end'> }[];
}

const WORDS = {
  en: { classes: 'Classes', group: 'Group' },
  es: { classes: 'Clases', group: 'Grupo' },
};
const REFRESH_SECONDS = 3600;

function describeSection(section: Section, language: Language): string {
  const { courseCode, groupLabel, teacherName, coTeachers } = section;
  return [
    `${courseCode} · ${WORDS[language].group} ${groupLabel}`,
    teacherName,
    ...coTeachers.map(teacher => teacher.fullName),
  ]
    .filter(Boolean)
    .join('\n');
}

/** One weekly event per slot, on the institution's clock. */
export function renderFeed({
  institution,
  timeZone,
  language,
  classes,
}: Feed): string {
  const series = classes
    .flatMap(({ section, term }) =>
      section.slots.map((slot, index) => ({
        id: `${section.id}-${index}`,
        section,
        slot,
        dates: meetingDates(slot, term),
      })),
    )
    .filter(({ dates }) => dates.length > 0);
  const days = series.flatMap(({ dates }) => dates);
  // The library takes UTC for no zone, and would read a bare time on the server's clock.
  const suffix = timeZone === 'UTC' ? 'Z' : '';

  const calendar = new ICalCalendar({
    prodId: { company: 'Aulario', product: 'Classes', language },
    name: `${WORDS[language].classes} · ${institution ?? 'Aulario'}`,
    ttl: REFRESH_SECONDS,
    // With a name here, the library would write DTSTAMP in local time, which must be UTC.
    timezone: { name: null, generator: zone => describeTimeZone(zone, days) },
    x: { 'X-WR-TIMEZONE': timeZone },
    events: series.map(({ id, section, slot, dates }) => ({
      id,
      timezone: timeZone,
      start: `${dates[0]}T${clockTime(slot.startMin)}${suffix}`,
      end: `${dates[0]}T${clockTime(slot.endMin)}${suffix}`,
      repeating: { freq: ICalEventRepeatingFreq.WEEKLY, count: dates.length },
      summary: section.courseName,
      location: slot.roomName,
      description: describeSection(section, language),
    })),
  });
  return `${calendar.toString()}\r\n`;
}
