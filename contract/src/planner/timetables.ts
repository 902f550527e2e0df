import { optionsOf, type Timed } from './options';
import type { Preferences } from './schemas';
import { cheapest, type Budget } from './search';

const MAX_TIMETABLES = 20;
export const MAX_SEARCH_STEPS = 600_000;

const INDIFFERENT: Preferences = {
  fewerDays: false,
  fewerGaps: false,
  earliestMin: 0,
  blocked: [],
};

interface Takeable {
  sections: readonly Timed[];
}

export interface TimetableSearch<Course extends Takeable> {
  /** The best first. Each has a section of every course, in the courses' order. */
  timetables: Course['sections'][number][][];
  /** When there is none: courses that cannot be taken together, though without any one they can. */
  colliding: Course[];
  /** It ran out of steps, so a better timetable or a smaller collision may exist. */
  stopped: boolean;
}

/** Equal for sections that meet at the very same times. */
export function timesKey({ slots }: Timed): string {
  return slots
    .map(slot =>
      [
        slot.weekday,
        slot.startMin,
        slot.endMin,
        slot.startDate,
        slot.endDate,
      ].join(),
    )
    .sort()
    .join(' ');
}

function distinctInTime({ sections }: Takeable): Timed[] {
  const keys = sections.map(timesKey);
  return sections.filter((_section, at) => keys.indexOf(keys[at] ?? '') === at);
}

/** Leaves out each course in turn, for good if the rest still collide. */
function smallestCollision<Course extends Takeable>(
  courses: readonly Course[],
  budget: Budget,
): Course[] {
  const options = optionsOf(courses.map(distinctInTime), INDIFFERENT);
  const isNeeded = courses.map(() => true);
  courses.forEach((_course, leftOut) => {
    const rest = options.filter((_each, at) => isNeeded[at] && at !== leftOut);
    isNeeded[leftOut] =
      cheapest(rest, INDIFFERENT, 1, budget).length > 0 || budget.steps < 0;
  });
  return courses.filter((_course, at) => isNeeded[at]);
}

/** Of a course's sections at the very same times it takes the first, so no two timetables look alike. */
export function findTimetables<Course extends Takeable>(
  courses: readonly Course[],
  preferences: Preferences,
  steps = MAX_SEARCH_STEPS,
): TimetableSearch<Course> {
  const budget = { steps };
  const distinct = courses.map(distinctInTime);
  const sections = distinct.flat();
  const found = cheapest(
    optionsOf(distinct, preferences),
    preferences,
    MAX_TIMETABLES,
    budget,
  );
  const isImpossible = found.length === 0 && budget.steps >= 0;
  const colliding = isImpossible ? smallestCollision(courses, budget) : [];

  return {
    timetables: found.map(placed =>
      placed
        .map(({ index }) => index)
        .sort((a, b) => a - b)
        .flatMap(index => sections[index] ?? []),
    ),
    colliding,
    stopped: budget.steps < 0,
  };
}
