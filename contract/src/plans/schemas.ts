import { z } from 'zod';
import { flag, id, line, searchQuery, shortCode } from '../core';

export const MAX_SEMESTER = 12;
const MAX_REQUISITES = 200;

const credits = z.int().min(0).max(999);

export const requisiteKind = z.enum(['pre', 'co']);
export type RequisiteKind = z.infer<typeof requisiteKind>;

export const requisite = z.object({
  courseId: id,
  requiredCourseId: id,
  kind: requisiteKind,
});

const courseRequisite = requisite.omit({ courseId: true });
export type CourseRequisite = z.infer<typeof courseRequisite>;

export const courseFields = z.object({
  code: shortCode,
  name: line(160),
  /** The database holds it to the institution's range. */
  credits,
  /** Only a suggestion for an elective. */
  semester: z.int().min(1).max(MAX_SEMESTER),
  /** Null for a required course. */
  electiveGroupId: id.nullish(),
  /** The credits that a student must have earned before taking it. */
  minCredits: credits.optional(),
  /** When given, they replace all that the course had. */
  requisites: z.array(courseRequisite).max(MAX_REQUISITES).optional(),
});

export const course = z.object({
  id,
  planId: id,
  code: z.string(),
  name: z.string(),
  credits: z.int(),
  semester: z.int(),
  electiveGroupId: id.nullable(),
  minCredits: z.int(),
  requisites: z.array(courseRequisite),
});
export type Course = z.infer<typeof course>;

export const electiveGroupFields = z.object({
  name: line(120),
  requiredCredits: credits,
});

export const electiveGroup = electiveGroupFields.extend({ id, planId: id });
export type ElectiveGroup = z.infer<typeof electiveGroup>;

export const planStatus = z.enum(['draft', 'published']);
export type PlanStatus = z.infer<typeof planStatus>;

export const newPlan = z.object({ programId: id });

export const planSummary = z.object({
  id,
  programId: id,
  programName: z.string(),
  version: z.int(),
  status: planStatus,
  /** What graduation takes: the required courses, and what each elective group needs. */
  totalCredits: z.int(),
  courseCount: z.int(),
  /** The program's newest published plan, which new students join. */
  current: z.boolean(),
  /** Whether the caller directs its program. */
  mine: z.boolean(),
});
export type PlanSummary = z.infer<typeof planSummary>;

export const studyPlan = planSummary.extend({
  /** By semester, then by name. */
  courses: z.array(course),
  electiveGroups: z.array(electiveGroup),
});
export type StudyPlan = z.infer<typeof studyPlan>;

export const planQuery = searchQuery.extend({
  programId: id.optional(),
  status: planStatus.optional(),
  /** Only the plans of the programs that the caller directs. */
  mine: flag.optional(),
});
