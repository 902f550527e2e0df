import { z } from 'zod';
import { comment, id, plainDate, reason, shortCode } from '../core';
import { score } from '../grades/scores';
import { course, courseFields } from '../plans/schemas';
import { studentStatus } from '../registry/schemas';
import { transcriptResult } from '../transcript/schemas';

/** The grounds for a change, which the log keeps. */
export const grounds = z.object({ reason: comment.min(1) });

const auditPart = z.object({
  /** These two are null for the plan's required courses. */
  electiveGroupId: id.nullable(),
  name: z.string().nullable(),
  requiredCredits: z.int(),
  earnedCredits: z.int(),
  remainingCredits: z.int(),
});
export type AuditPart = z.infer<typeof auditPart>;

export const degreeAudit = z.object({
  totalCredits: z.int(),
  /** Electives beyond what their group needs are earned, but leave as much remaining. */
  earnedCredits: z.int(),
  remainingCredits: z.int(),
  /** The required courses not yet passed, those of no credits included. */
  missingCourses: z.int(),
  complete: z.boolean(),
  parts: z.array(auditPart),
});
export type DegreeAudit = z.infer<typeof degreeAudit>;

export const courseState = z.enum(['passed', 'in_progress', 'open', 'locked']);
export type CourseState = z.infer<typeof courseState>;

export const recognisedResult = transcriptResult
  .omit({ external: true })
  .extend({ id, recordId: id, termId: id, termName: z.string() });
export type RecognisedResult = z.infer<typeof recognisedResult>;

const mappedCourse = course.extend({
  state: courseState,
  /** While it is in progress, the start of the first term in which it is. */
  takenSince: plainDate.nullable(),
  /** What locks it, as enrolling would say. */
  reasons: z.array(reason),
  /** What passed it, which is another course's result when an equivalence did. */
  result: recognisedResult
    .pick({
      courseCode: true,
      courseName: true,
      finalScore: true,
      termName: true,
    })
    .nullable(),
});
export type MappedCourse = z.infer<typeof mappedCourse>;

export const degreeProgress = degreeAudit.extend({
  /** By semester, then by name. */
  courses: z.array(mappedCourse),
});
export type DegreeProgress = z.infer<typeof degreeProgress>;

const namedCourse = course.pick({ code: true, name: true, credits: true });

export const planChoice = z.object({ planId: id });
export const planMove = planChoice.extend(grounds.shape);

const movedCourse = namedCourse.extend({
  inProgress: z.boolean(),
  /** The new plan's courses that it gives. With none, its credits are lost. */
  countsAs: z.array(namedCourse),
});
export type MovedCourse = z.infer<typeof movedCourse>;

export const planMovePreview = z.object({
  before: degreeAudit,
  after: degreeAudit,
  courses: z.array(movedCourse),
});
export type PlanMovePreview = z.infer<typeof planMovePreview>;

export const statusChange = grounds.extend({ status: studentStatus });

export const catalogCourse = namedCourse.extend({
  id,
  /** These two are null for a course that only recognised results name. */
  programName: z.string().nullable(),
  planVersion: z.int().nullable(),
});
export type CatalogCourse = z.infer<typeof catalogCourse>;

export const newEquivalence = z.object({
  /** Whoever passed this course has also passed the other. */
  fromCode: shortCode,
  toCode: shortCode,
  reason: comment.nullish(),
});

export const equivalence = z.object({
  id,
  fromCode: z.string(),
  fromName: z.string(),
  toCode: z.string(),
  toName: z.string(),
});
export type Equivalence = z.infer<typeof equivalence>;

export const resultCorrection = grounds.extend({
  termId: id,
  /** Null is a pass that stays out of the averages. */
  finalScore: score.nullable(),
});

export const newRecognisedResult = resultCorrection
  .partial({ finalScore: true })
  .extend({
    courseCode: shortCode,
    /** These two are read only for a course outside the student's plan. */
    courseName: courseFields.shape.name.nullish(),
    credits: courseFields.shape.credits.nullish(),
  });
