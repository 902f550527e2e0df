import type { SlotFields } from '../offer/slots';
import {
  inHalfHours,
  sharedMinutes,
  weekCost,
  weekFigures,
  weightsOf,
} from './ranking';
import type { Preferences } from './schemas';

export interface Timed {
  slots: readonly SlotFields[];
}

/** From the start of a section's first class of a day to the end of its last. */
interface Stay {
  weekday: number;
  from: number;
  until: number;
}

/** A section, with what the search would otherwise work out again and again. */
export interface Option {
  /** Its place among the sections of all the courses. */
  index: number;
  slots: readonly SlotFields[];
  stays: Stay[];
  classMinutes: number;
  /** The cost of its early and blocked minutes, which no other section changes. */
  ownCost: number;
  /** By the other option's index, filled in as pairs are met. */
  clashes: (boolean | undefined)[];
}

/** The server checks a section against seats held. Only the planner compares two that are not. */
export function sectionsClash(one: Timed, other: Timed): boolean {
  const endsBefore = (a: SlotFields, b: SlotFields): boolean =>
    !!a.endDate && !!b.startDate && a.endDate < b.startDate;
  return one.slots.some(a =>
    other.slots.some(
      b => sharedMinutes(a, b) > 0 && !endsBefore(a, b) && !endsBefore(b, a),
    ),
  );
}

function staysOf(slots: readonly SlotFields[]): Stay[] {
  return [...new Set(slots.map(slot => slot.weekday))].map(weekday => {
    const day = slots.filter(slot => slot.weekday === weekday).map(inHalfHours);
    return {
      weekday,
      from: Math.min(...day.map(slot => slot.startMin)),
      until: Math.max(...day.map(slot => slot.endMin)),
    };
  });
}

export function optionsOf(
  courses: readonly (readonly Timed[])[],
  preferences: Preferences,
): Option[][] {
  const ownWeights = { ...weightsOf(preferences), days: 0, gapMinutes: 0 };
  let count = 0;
  return courses.map(sections =>
    sections.map(({ slots }) => {
      const figures = weekFigures(slots, preferences);
      const stays = staysOf(slots);
      const stayed = stays.reduce((sum, day) => sum + day.until - day.from, 0);
      return {
        index: count++,
        slots,
        stays,
        classMinutes: stayed - figures.gapMinutes,
        ownCost: weekCost(figures, ownWeights),
        clashes: [],
      };
    }),
  );
}
