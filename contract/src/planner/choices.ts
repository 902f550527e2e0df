import type { Reason } from '../core';
import type { OfferedSection } from '../enrollment/schemas';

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
}

/** These say when a student may enroll, not in what. */
const MATTERS_OF_TIME = ['enrollment_closed', 'before_turn', 'on_hold'];

function obstaclesTo(
  { reasons }: OfferedSection,
  alongside: unknown[],
): Reason[] {
  return reasons.filter(
    ({ code, course }) =>
      !MATTERS_OF_TIME.includes(code) &&
      !(code === 'missing_coreq' && alongside.includes(course)),
  );
}

/** `alongside` are the names of the courses taken with it, which is how a reason names a corequisite. */
function choicesBeside(
  offer: readonly OfferedSection[],
  alongside: string[],
): CourseChoice[] {
  const courses = new Map(offer.map(section => [section.courseCode, section]));
  return [...courses].map(([code, { courseName: name, credits, semester }]) => {
    const all = offer.filter(section => section.courseCode === code);
    const held = all.find(section => section.enrollment);
    const candidates = held ? [held] : all;
    const obstacles = candidates.map(each => obstaclesTo(each, alongside));
    return {
      code,
      name,
      credits,
      semester,
      isHeld: !!held,
      sections: candidates.filter((_each, at) => !obstacles[at]?.length),
      obstacles: obstacles.reduce((a, b) => (b.length < a.length ? b : a)),
    };
  });
}

/** The offer's courses. A corequisite is met by a picked course, if that one can itself be taken. */
export function courseChoices(
  offer: readonly OfferedSection[],
  pickedCodes: readonly string[],
): CourseChoice[] {
  const choices = choicesBeside(
    offer,
    offer
      .filter(each => pickedCodes.includes(each.courseCode))
      .map(each => each.courseName),
  );
  const takeable = pickedCodes.filter(code =>
    choices.some(each => each.code === code && each.sections.length > 0),
  );
  return takeable.length < pickedCodes.length
    ? courseChoices(offer, takeable)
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
