import type { OfferedSection } from '../enrollment/schemas';
import type { DegreeProgress, MappedCourse } from '../progress/schemas';
import { courseChoices, creditsOf } from './choices';
import { MAX_PLANNED_COURSES } from './schemas';

/** The credits of the plan's heaviest semester of required courses, or of its average one. */
function fullLoad({ courses, totalCredits }: DegreeProgress): number {
  const semesters = [...new Set(courses.map(course => course.semester))];
  const required = courses.filter(course => !course.electiveGroupId);
  return Math.max(
    Math.ceil(totalCredits / semesters.length),
    ...semesters.map(semester =>
      creditsOf(required.filter(course => course.semester === semester)),
    ),
  );
}

/** The codes of the earliest courses that the degree still needs, up to a full load with the seats held. */
export function suggestCourses(
  offer: readonly OfferedSection[],
  progress: DegreeProgress,
  creditLimit: number | null,
  underWay: readonly MappedCourse[],
): string[] {
  const takeable = (courses: MappedCourse[]): MappedCourse[] => {
    const choices = courseChoices(
      offer,
      courses.map(({ code }) => code),
      underWay,
    );
    return courses.filter(({ code }) =>
      choices.some(
        each => each.code === code && !each.isHeld && each.sections.length > 0,
      ),
    );
  };
  const load = Math.min(fullLoad(progress), creditLimit ?? Infinity);
  const taken = progress.courses.filter(({ code }) =>
    offer.some(each => each.courseCode === code && each.enrollment),
  );
  const isNeeded = ({ electiveGroupId: group }: MappedCourse): boolean => {
    const part = progress.parts.find(each => each.electiveGroupId === group);
    const counted = progress.courses.filter(
      each =>
        each.electiveGroupId === group &&
        (each.state === 'in_progress' || taken.includes(each)),
    );
    return !group || creditsOf(counted) < (part?.remainingCredits ?? 0);
  };

  const ahead = progress.courses.filter(({ state }) =>
    ['open', 'locked'].includes(state),
  );
  for (const course of takeable(ahead)) {
    if (isNeeded(course) && creditsOf(taken) + course.credits <= load) {
      taken.push(course);
    }
  }
  return takeable(taken.slice(0, MAX_PLANNED_COURSES)).map(({ code }) => code);
}
