export interface CampusTime {
  date: string;
  /** 1 is Monday. */
  weekday: number;
  /** Since midnight. */
  minutes: number;
}

// Making a formatter is slow on a phone, and each row with a due date asks for the time.
const clocks = new Map<string | undefined, Intl.DateTimeFormat>();

function clockOf(timeZone: string | undefined): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(timeZone, clock);
  return clock;
}

export function campusTime(
  instant: Date,
  timeZone: string | undefined,
): CampusTime {
  const parts = clockOf(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  const date = `${year}-${month}-${day}`;
  return {
    date,
    weekday: weekdayOf(date),
    minutes: Number(hour) * 60 + Number(minute),
  };
}

export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

const DAY_MS = 86_400_000;

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}
