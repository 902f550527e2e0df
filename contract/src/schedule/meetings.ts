import type { Section, Slot } from '../offer/schemas';
import { addDays, weekdayOf, type CampusTime } from '../registry/campusTime';
import type { Term } from '../registry/schemas';

export interface Meeting extends Slot {
  section: Section;
}

export interface NextClass extends Meeting {
  date: string;
  isUnderWay: boolean;
}

type TermDates = Pick<Term, 'start' | 'end'>;

export function meetingsOf(sections: readonly Section[]): Meeting[] {
  return sections.flatMap(section =>
    section.slots.map(slot => ({ ...slot, section })),
  );
}

/** The first day on which a slot meets, on or after `from`. */
function nextDate(
  slot: Slot,
  term: TermDates,
  from: string,
): string | undefined {
  const opens = slot.startDate ?? term.start;
  const earliest = from > opens ? from : opens;
  const date = addDays(earliest, (slot.weekday - weekdayOf(earliest) + 7) % 7);
  return date <= (slot.endDate ?? term.end) ? date : undefined;
}

/** Every day on which a slot meets, in order. */
export function meetingDates(slot: Slot, term: TermDates): string[] {
  const dates = [];
  let date = nextDate(slot, term, term.start);
  while (date) {
    dates.push(date);
    date = nextDate(slot, term, addDays(date, 1));
  }
  return dates;
}

export function meetsThisWeek(
  slot: Slot,
  term: TermDates,
  now: CampusTime,
): boolean {
  const date = addDays(now.date, slot.weekday - now.weekday);
  return nextDate(slot, term, date) === date;
}

/** The class under way, or else the next. Undefined once the term has none left. */
export function nextClass(
  sections: readonly Section[],
  term: TermDates,
  now: CampusTime,
): NextClass | undefined {
  return meetingsOf(sections)
    .flatMap(meeting => {
      const from = addDays(now.date, meeting.endMin > now.minutes ? 0 : 1);
      const date = nextDate(meeting, term, from);
      const isUnderWay = date === now.date && meeting.startMin <= now.minutes;
      return date ? [{ ...meeting, date, isUnderWay }] : [];
    })
    .sort((a, b) => a.date.localeCompare(b.date) || a.startMin - b.startMin)[0];
}
