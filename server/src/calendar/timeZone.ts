const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;

/** An offset is written as iCalendar has it: `-0500`. */
interface Shift {
  at: number;
  from: string;
  to: string;
}

function millisecondsOf(offset: string): number {
  return -Date.parse(`1970-01-01T00:00${offset.replace(/..$/, ':$&')}`);
}

/** The offset at the start, and then each change of the clocks, found to the minute. */
function shiftsOf(timeZone: string, start: number, end: number): Shift[] {
  const format = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  const offsetAt = (instant: number): string =>
    /GMT(.\d\d):(\d\d)/.exec(format.format(instant))?.slice(1).join('') ??
    '+0000';

  const shifts = [{ at: start, from: offsetAt(start), to: offsetAt(start) }];
  for (let week = start; week < end; week += WEEK) {
    let [before, at] = [week, week + WEEK];
    const [from, to] = [offsetAt(before), offsetAt(at)];
    if (from !== to) {
      while (at - before > MINUTE) {
        const middle = Math.floor((before + at) / 2 / MINUTE) * MINUTE;
        [before, at] =
          offsetAt(middle) === from ? [middle, at] : [before, middle];
      }
      shifts.push({ at, from, to });
    }
  }
  return shifts;
}

function observance({ at, from, to }: Shift, isDaylight: boolean): string[] {
  const kind = isDaylight ? 'DAYLIGHT' : 'STANDARD';
  const wallClock = new Date(at + millisecondsOf(from)).toISOString();
  return [
    `BEGIN:${kind}`,
    `DTSTART:${wallClock.replace(/[-:]|\..*/g, '')}`,
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `END:${kind}`,
  ];
}

/** A VTIMEZONE that covers these days. It comes from Node's own zone data, so it is as current as Node. */
export function describeTimeZone(timeZone: string, days: string[]): string {
  const instants = days.map(day => Date.parse(day));
  const shifts = shiftsOf(
    timeZone,
    Math.min(...instants) - WEEK,
    Math.max(...instants) + WEEK,
  );
  const standard = Math.min(...shifts.map(({ to }) => millisecondsOf(to)));
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone}`,
    ...shifts.flatMap(shift =>
      observance(shift, millisecondsOf(shift.to) > standard),
    ),
    'END:VTIMEZONE',
  ].join('\n');
}
