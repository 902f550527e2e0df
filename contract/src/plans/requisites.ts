import type { Course, CourseRequisite, RequisiteKind } from './schemas';

/** The courses that the requisites of one kind name, in the plan's order. */
export function requiredCourses(
  courses: readonly Course[],
  requisites: readonly CourseRequisite[],
  kind: RequisiteKind,
): Course[] {
  return courses.filter(({ id }) =>
    requisites.some(each => each.kind === kind && each.requiredCourseId === id),
  );
}

/** The courses that have this one as a requisite of either kind. */
export function coursesRequiring(
  courses: readonly Course[],
  id: string,
): Course[] {
  return courses.filter(({ requisites }) =>
    requisites.some(each => each.requiredCourseId === id),
  );
}

/**
 * The requisites placed too late for the course to be taken in its semester.
 * An elective's semester is only a suggestion, so electives are left out.
 */
export function lateRequisites(
  courses: readonly Course[],
  { requisites, semester, electiveGroupId }: Course,
): Course[] {
  const late = [
    ...requiredCourses(courses, requisites, 'pre').filter(
      required => required.semester >= semester,
    ),
    ...requiredCourses(courses, requisites, 'co').filter(
      required => required.semester > semester,
    ),
  ];
  return late.filter(required => !electiveGroupId && !required.electiveGroupId);
}
