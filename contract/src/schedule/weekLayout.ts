import { WEEKDAYS, type WeeklyTime } from '../core';

export interface Block<Time> {
  time: Time;
  /** Counted from 0, among the `lanes` that share the day's width around it. */
  lane: number;
  lanes: number;
}

export interface WeekLayout<Time> {
  /** One after another. Each is a row: 8 runs from 08:00 to 09:00. */
  hours: number[];
  /** A day is as wide as the most `lanes` that it needs. */
  days: { weekday: number; lanes: number; blocks: Block<Time>[] }[];
}

const FRIDAY = 5;
const MIN_HOURS = 6;

/** Runs of times that overlap, directly or through one another. */
function overlappingRuns<Time extends WeeklyTime>(day: Time[]): Time[][] {
  const runs: Time[][] = [];
  let runEnd = -1;
  for (const time of [...day].sort((a, b) => a.startMin - b.startMin)) {
    if (time.startMin >= runEnd) {
      runs.push([]);
    }
    runs.at(-1)?.push(time);
    runEnd = Math.max(runEnd, time.endMin);
  }
  return runs;
}

function inLanes<Time extends WeeklyTime>(run: Time[]): Block<Time>[] {
  const laneEnds: number[] = [];
  const placed = run.map(time => {
    const free = laneEnds.findIndex(end => end <= time.startMin);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = time.endMin;
    return { time, lane };
  });
  return placed.map(block => ({ ...block, lanes: laneEnds.length }));
}

/** The grid opens at the first class, so an evening student scrolls past no empty morning. */
export function layOutWeek<Time extends WeeklyTime>(
  times: readonly Time[],
): WeekLayout<Time> {
  const firstHour = Math.min(
    24 - MIN_HOURS,
    ...times.map(({ startMin }) => Math.floor(startMin / 60)),
  );
  const lastHour = Math.max(
    firstHour + MIN_HOURS,
    ...times.map(({ endMin }) => Math.ceil(endMin / 60)),
  );
  const days = WEEKDAYS.map(weekday => {
    const blocks = overlappingRuns(
      times.filter(time => time.weekday === weekday),
    ).flatMap(inLanes);
    const lanes = Math.max(1, ...blocks.map(block => block.lanes));
    return { weekday, lanes, blocks };
  });
  return {
    hours: Array.from(
      { length: lastHour - firstHour },
      (_, row) => firstHour + row,
    ),
    days: days.filter(day => day.weekday <= FRIDAY || day.blocks.length > 0),
  };
}

/** How far down the grid a time of day falls: 0 at the top, and 1 at the bottom. */
export function shareOfHours(
  hours: readonly number[],
  minutes: number,
): number {
  return (minutes / 60 - (hours[0] ?? 0)) / hours.length;
}
