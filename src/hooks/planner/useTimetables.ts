import {
  courseChoices,
  coursesUnderWay,
  findTimetables,
  sectionStanding,
  timesKey,
  type CourseChoice,
  type OfferedSection,
  type TimetablePlan,
} from '@aulario/contract';
import { useMemo, useState } from 'react';
import type { Planning } from './usePlanning';

interface Found {
  courses: CourseChoice[];
  /** Picked, but without a section that the student may take. */
  leftOut: CourseChoice[];
  /** Picked, but no longer in the offer. */
  withdrawnCodes: string[];
  /** In the timetables, but enrolling refuses them until a result is in. */
  waiting: CourseChoice[];
  colliding: CourseChoice[];
  stopped: boolean;
  timetables: OfferedSection[][];
  /** Undefined once it no longer works for the courses picked. */
  saved: OfferedSection[] | undefined;
  savedButFull: OfferedSection[];
}

export interface Timetables extends Found {
  shown: OfferedSection[] | undefined;
  /** Of the one shown, from 0. */
  place: number;
  isSaved: boolean;
  turn(by: number): void;
  /** A course's sections at the very same times, this one included. */
  alike(section: OfferedSection): OfferedSection[];
  favour(section: OfferedSection): void;
}

/** It outlasts a new search, and a change to another section at the same times. */
const shapeOf = (timetable: OfferedSection[]): string =>
  timetable.map(timesKey).join('|');

function search(
  { offer, progress, term }: Pick<Planning, 'offer' | 'progress' | 'term'>,
  { courseCodes, sectionIds, preferences }: TimetablePlan,
): Found {
  const underWay = coursesUnderWay(progress, term);
  const wanted = courseChoices(offer, courseCodes, underWay).filter(
    ({ isHeld, code }) => isHeld || courseCodes.includes(code),
  );
  const courses = wanted.filter(course => course.sections.length > 0);
  const today = courseChoices(offer, courseCodes);
  const { timetables, ...outcome } = findTimetables(courses, preferences);
  const asSaved = courses.map(({ isHeld, sections }) => ({
    sections: sections.filter(({ id }) => isHeld || sectionIds.includes(id)),
  }));
  const [saved] = findTimetables(asSaved, preferences).timetables;
  const isOutranked =
    saved && !timetables.map(shapeOf).includes(shapeOf(saved));

  return {
    ...outcome,
    courses,
    waiting: courses.filter(({ code }) =>
      today.some(each => each.code === code && each.sections.length === 0),
    ),
    saved,
    savedButFull: offer.filter(
      each =>
        sectionIds.includes(each.id) &&
        each.seatsLeft === 0 &&
        !['enrolled', 'elsewhere'].includes(sectionStanding(each)),
    ),
    withdrawnCodes: courseCodes.filter(
      code => !wanted.some(course => course.code === code),
    ),
    leftOut: wanted.filter(course => !courses.includes(course)),
    timetables: isOutranked ? [...timetables, saved] : timetables,
  };
}

export function useTimetables(
  { offer, progress, term }: Planning,
  plan: TimetablePlan,
  { startsAtSaved, onTurn }: { startsAtSaved: boolean; onTurn(): void },
): Timetables {
  const found = useMemo(
    () => search({ offer, progress, term }, plan),
    [offer, progress, term, plan],
  );
  const { courses, timetables, saved } = found;
  const [turnedTo, turnTo] = useState<OfferedSection[]>();
  const [favoured, setFavoured] = useState<string[]>([]);

  const alike = (section: OfferedSection): OfferedSection[] =>
    courses
      .find(({ code }) => code === section.courseCode)
      ?.sections.filter(each => timesKey(each) === timesKey(section)) ?? [];
  const favourOf = ({ id }: OfferedSection): number =>
    [...plan.sectionIds, ...favoured].lastIndexOf(id);

  const wanted = turnedTo ?? (startsAtSaved ? saved : undefined);
  const place = Math.max(
    timetables.map(shapeOf).indexOf(shapeOf(wanted ?? [])),
    0,
  );
  const shown = timetables[place]?.map(section =>
    alike(section).reduce((a, b) => (favourOf(b) > favourOf(a) ? b : a)),
  );

  return {
    ...found,
    place,
    alike,
    shown: shown?.length ? shown : undefined,
    isSaved: !!shown?.every(section => saved?.includes(section)),
    turn: by => {
      turnTo(timetables[place + by] ?? shown);
      onTurn();
    },
    favour: ({ id }) => setFavoured([...favoured, id]),
  };
}
