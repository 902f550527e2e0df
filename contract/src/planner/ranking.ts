import type { WeeklyTime } from '../core';
import { ungroupSlots } from '../offer/slots';
import type { Preferences } from './schemas';

/** What a student may dislike about a week of classes. */
export interface WeekFigures {
  days: number;
  gapMinutes: number;
  earlyMinutes: number;
  blockedMinutes: number;
}

export function sharedMinutes(a: WeeklyTime, b: WeeklyTime): number {
  return a.weekday === b.weekday
    ? Math.max(
        0,
        Math.min(a.endMin, b.endMin) - Math.max(a.startMin, b.startMin),
      )
    : 0;
}

/** Gaps are counted in these, so the break between 08:50 and 09:00 is none. */
export function inHalfHours({
  weekday,
  startMin,
  endMin,
}: WeeklyTime): WeeklyTime {
  return {
    weekday,
    startMin: Math.floor(startMin / 30) * 30,
    endMin: Math.ceil(endMin / 30) * 30,
  };
}

/** The week as the grid draws it: a class with dates of its own counts like any other. */
export function weekFigures(
  classes: readonly WeeklyTime[],
  { earliestMin, blocked }: Preferences,
): WeekFigures {
  const blockedTimes = ungroupSlots(blocked);
  const dayEnds = new Map<number, number>();
  const minutes = { gapMinutes: 0, earlyMinutes: 0, blockedMinutes: 0 };
  for (const time of [...classes].sort((a, b) => a.startMin - b.startMin)) {
    const { weekday, startMin, endMin } = inHalfHours(time);
    const freeFrom = dayEnds.get(weekday) ?? startMin;
    dayEnds.set(weekday, Math.max(freeFrom, endMin));
    minutes.gapMinutes += Math.max(0, startMin - freeFrom);
    minutes.earlyMinutes += Math.max(
      0,
      Math.min(time.endMin, earliestMin) - time.startMin,
    );
    for (const kept of blockedTimes) {
      minutes.blockedMinutes += sharedMinutes(time, kept);
    }
  }
  return { days: dayEnds.size, ...minutes };
}

/** A day on campus weighs as four hours of gaps, and an early hour as five. Blocked hours outweigh all. */
export function weightsOf({ fewerDays, fewerGaps }: Preferences): WeekFigures {
  return {
    days: fewerDays ? 240 : 0,
    gapMinutes: fewerGaps ? 1 : 0,
    earlyMinutes: 5,
    blockedMinutes: 100_000,
  };
}

/** The lower, the better. */
export function weekCost(figures: WeekFigures, weights: WeekFigures): number {
  return (
    figures.days * weights.days +
    figures.gapMinutes * weights.gapMinutes +
    figures.earlyMinutes * weights.earlyMinutes +
    figures.blockedMinutes * weights.blockedMinutes
  );
}
