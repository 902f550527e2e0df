import type { Reason } from '../core';
import type { OfferedSection } from '../enrollment/schemas';
import type { DegreeProgress, MappedCourse } from '../progress/schemas';

/** A course of the offer, as the planner may use it. */
export interface CourseChoice {
  code: string;
  name: string;
  credits: number;
  semester: number;
  isHeld: boolean;
  /** Those that a timetable may have. A seat held is the only one. */
  sections: OfferedSection[];
  /** Why it has none. */
  obstacles: Reason[];
  /** The courses under way that it counts on passing. */
  awaited: MappedCourse[];
}

/** These say when a student may enroll, not in what. */
const MATTERS_OF_TIME = ['enrollment_closed', 'before_turn', 'on_hold'];

/** Those of earlier terms that have no result yet. A plan counts on passing them, and enrolling does not. */
export function coursesUnderWay(
  { courses }: DegreeProgress,
  term: { start: string },
): MappedCourse[] {
  return courses.filter(
    ({ takenSince }) => takenSince && takenSince < term.start,
  );
}

/** The courses under way whose passes would do away with a reason. */
function passesThatLift(
  { code, courseCode, minCredits, earnedCredits }: Reason,
  underWay: readonly MappedCourse[],
): readonly MappedCourse[] {
  if (code === 'missing_prereq' && minCredits) {
    const lacking = Number(minCredits) - Number(earnedCredits);
    return creditsOf(underWay) >= lacking ? underWay : [];
  }
  return ['missing_prereq', 'missing_coreq'].includes(code)
    ? underWay.filter(course => course.code === courseCode)
    : [];
}

function weighReasons(
  { reasons }: OfferedSection,
  alongside: readonly unknown[],
  underWay: readonly MappedCourse[],
): Pick<CourseChoice, 'obstacles' | 'awaited'> {
  const standing = reasons.filter(
    ({ code, courseCode }) =>
      !MATTERS_OF_TIME.includes(code) &&
      !(code === 'missing_coreq' && alongside.includes(courseCode)),
  );
  const passes = standing.map(reason => passesThatLift(reason, underWay));
  return {
    obstacles: standing.filter((_reason, at) => !passes[at]?.length),
    awaited: [...new Set(passes.flat())],
  };
}

/** `alongside` are the codes of the courses taken with it. */
function choicesBeside(
  offer: readonly OfferedSection[],
  alongside: readonly string[],
  underWay: readonly MappedCourse[],
): CourseChoice[] {
  // Whoever plans to take a course again does not expect to pass it.
  const passing = underWay.filter(({ code }) => !alongside.includes(code));
  const courses = new Map(offer.map(section => [section.courseCode, section]));
  return [...courses].map(([code, { courseName: name, credits, semester }]) => {
    const all = offer.filter(section => section.courseCode === code);
    const held = all.find(section => section.enrollment);
    const candidates = held ? [held] : all;
    const weighed = candidates.map(each =>
      weighReasons(each, alongside, passing),
    );
    return {
      code,
      name,
      credits,
      semester,
      isHeld: !!held,
      sections: candidates.filter(
        (_each, at) => !weighed[at]?.obstacles.length,
      ),
      ...weighed.reduce((a, b) =>
        b.obstacles.length < a.obstacles.length ? b : a,
      ),
    };
  });
}

/**
 * The offer's courses. A corequisite is met by a picked course, if that one can itself be taken.
 * With no courses `underWay`, they are as enrolling finds them today.
 */
export function courseChoices(
  offer: readonly OfferedSection[],
  pickedCodes: readonly string[],
  underWay: readonly MappedCourse[] = [],
): CourseChoice[] {
  const choices = choicesBeside(offer, pickedCodes, underWay);
  const takeable = pickedCodes.filter(code =>
    choices.some(each => each.code === code && each.sections.length > 0),
  );
  return takeable.length < pickedCodes.length
    ? courseChoices(offer, takeable, underWay)
    : choices;
}

/** A corequisite may be picked next, and a full course that is picked shows its director the demand. */
export function canBePicked({ obstacles }: CourseChoice): boolean {
  return obstacles.every(({ code }) =>
    ['missing_coreq', 'full'].includes(code),
  );
}

export function creditsOf(courses: readonly { credits: number }[]): number {
  return courses.reduce((sum, { credits }) => sum + credits, 0);
}
