import type { Reason } from '../core';
import type { OfferedSection } from './schemas';

/** A section for one student, in a word. It is `barred` when only the term or their record is in the way. */
export type SectionStanding =
  | 'enrolled'
  | 'passed'
  | 'waiting'
  | 'elsewhere'
  | 'blocked'
  | 'full'
  | 'barred'
  | 'open';

/** What stands between the student and this section, and not between them and every section. */
function isObstacle({ code }: Reason): boolean {
  return [
    'missing_prereq',
    'missing_coreq',
    'clash',
    'own_section',
    'credit_limit',
  ].includes(code);
}

export function sectionStanding({
  enrollment,
  reasons,
  waitlistPlace,
}: OfferedSection): SectionStanding {
  const has = (code: string): boolean =>
    reasons.some(each => each.code === code);
  const inOrder: [SectionStanding, boolean][] = [
    ['enrolled', enrollment !== null],
    ['passed', has('already_passed')],
    ['waiting', !!waitlistPlace],
    ['elsewhere', has('already_enrolled')],
    ['blocked', reasons.some(isObstacle)],
    ['full', has('full')],
    ['barred', reasons.length > 0],
  ];
  return inOrder.find(([, holds]) => holds)?.[0] ?? 'open';
}

/** What would refuse the student's next step there, beyond what its standing already says. */
export function obstaclesOf(section: OfferedSection): Reason[] {
  const { reasons, courseName } = section;
  // A swap gives up the other group, so a clash with that one is none.
  const obstacles = reasons.filter(
    each =>
      isObstacle(each) &&
      !(each.code === 'clash' && each.course === courseName),
  );
  switch (sectionStanding(section)) {
    case 'passed':
      return [];
    case 'waiting':
      return [
        ...reasons.filter(({ code }) => code === 'already_enrolled'),
        ...obstacles,
      ];
    default:
      return obstacles;
  }
}

export interface OfferTotals {
  courses: number;
  credits: number;
  /** Courses with a section that the student could take now. */
  openCourses: number;
}

/** A seat taken under another of the student's records counts there, not here. */
export function offerTotals(
  sections: readonly OfferedSection[],
  recordId: string,
): OfferTotals {
  const held = sections.filter(each => each.enrollment?.recordId === recordId);
  const open = sections.filter(each => sectionStanding(each) === 'open');
  return {
    courses: held.length,
    credits: held.reduce((sum, { credits }) => sum + credits, 0),
    openCourses: new Set(open.map(each => each.courseCode)).size,
  };
}
