import {
  matchesSearch,
  MAX_SEMESTER,
  type Course,
  type ElectiveGroup,
  type StudyPlan,
} from '@aulario/contract';
import { useState } from 'react';
import { useSearch, type Search } from '../useSearch';

export const SEMESTERS = Array.from(
  { length: MAX_SEMESTER },
  (_, index) => index + 1,
);

/** A semester or an elective group. */
export type PlanPart = ({ semester: number } | { group: ElectiveGroup }) & {
  id: string | number;
  /** Those that match the search. */
  courses: Course[];
  /** Of a semester's required courses, or of all a group's courses. */
  credits: number;
};

/** Every semester when undefined. */
type PlanFilter = number | 'electives' | undefined;

export interface PlanOutline {
  parts: PlanPart[];
  /** Those that have courses. */
  semesters: number[];
  creditsIn(semester: number): number;
  filter: PlanFilter;
  setFilter(filter: PlanFilter): void;
  search: Search;
}

const creditsOf = (courses: Course[]): number =>
  courses.reduce((sum, { credits }) => sum + credits, 0);

function semesterPart(plan: StudyPlan, semester: number): PlanPart {
  const courses = plan.courses.filter(course => course.semester === semester);
  const required = courses.filter(course => !course.electiveGroupId);
  const electives = courses.filter(course => course.electiveGroupId);
  return {
    id: semester,
    semester,
    courses: [...required, ...electives],
    credits: creditsOf(required),
  };
}

function groupPart(plan: StudyPlan, group: ElectiveGroup): PlanPart {
  const courses = plan.courses.filter(
    course => course.electiveGroupId === group.id,
  );
  return { id: group.id, group, courses, credits: creditsOf(courses) };
}

export function usePlanOutline(plan: StudyPlan): PlanOutline {
  const search = useSearch();
  const [chosen, setFilter] = useState<PlanFilter>();
  const semesters = [...new Set(plan.courses.map(course => course.semester))];
  // The chosen semester's last course may have been moved or deleted.
  const filter =
    typeof chosen === 'number' && !semesters.includes(chosen)
      ? undefined
      : chosen;

  const whole =
    filter === 'electives'
      ? plan.electiveGroups.map(group => groupPart(plan, group))
      : (filter ? [filter] : semesters).map(each => semesterPart(plan, each));
  const parts = whole
    .map(part => ({
      ...part,
      courses: part.courses.filter(({ name, code }) =>
        matchesSearch(search.text, [name, code]),
      ),
    }))
    .filter(({ courses }) => courses.length > 0 || !search.text);

  return {
    parts,
    semesters,
    creditsIn: semester => semesterPart(plan, semester).credits,
    filter,
    setFilter,
    search,
  };
}
