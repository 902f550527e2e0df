import { z } from 'zod';
import { flowFields, id, page, searchQuery } from '../core';
import { projectSummary } from '../projects/schemas';
import { workPlanFlow } from './flow';

// The bound that matters is the total's, which the database keeps.
const hours = z.int().min(0).max(999);

export const weeklyHours = z.object({
  teachingH: hours,
  researchH: hours,
  extensionH: hours,
  adminH: hours,
});

export const workPlanTerm = z.object({ termId: id });

export const newWorkPlan = weeklyHours.extend(workPlanTerm.shape);

const workPlanStatus = flowFields(workPlanFlow).state;

/** What a teacher is already committed to in a term. */
const workload = z.object({
  sectionCount: z.int(),
  /** In a week, averaged over the term. */
  timetabledHours: z.number(),
  /** Approved ones whose dates meet the term's, as their leader or a member. */
  projects: z.array(projectSummary.pick({ type: true, title: true })),
});
export type Workload = z.infer<typeof workload>;

export const workPlan = newWorkPlan.extend({
  id,
  teacherId: id,
  teacherName: z.string(),
  termName: z.string(),
  /** The teacher's home program. */
  programName: z.string().nullable(),
  status: workPlanStatus,
  /** What the reviewer said on approving or returning it. */
  comment: z.string(),
  workload,
  ...flowFields(workPlanFlow),
});
export type WorkPlan = z.infer<typeof workPlan>;

export const myWorkPlan = z.object({ plan: workPlan.nullable(), workload });
export type MyWorkPlan = z.infer<typeof myWorkPlan>;

export const dueWorkPlan = z.object({
  termId: id,
  termName: z.string(),
  status: z.enum(['not_filed', 'draft', 'returned']),
  comment: z.string().nullable(),
});
export type DueWorkPlan = z.infer<typeof dueWorkPlan>;

/** A draft is its teacher's alone, so it counts as not filed. */
export const filingStatus = z.enum([
  'not_filed',
  'submitted',
  'returned',
  'approved',
]);
export type FilingStatus = z.infer<typeof filingStatus>;

/** A teacher, and where their plan for a term stands. */
export const filing = z.object({
  id,
  fullName: z.string(),
  email: z.string(),
  programName: z.string().nullable(),
  status: filingStatus,
  planId: id.nullable(),
  totalH: z.int().nullable(),
});
export type Filing = z.infer<typeof filing>;

export const filingQuery = searchQuery.extend({
  ...workPlanTerm.shape,
  status: filingStatus.optional(),
});

const filingCount = z.object({ status: filingStatus, count: z.int() });
export type FilingCount = z.infer<typeof filingCount>;

export const filingCounts = page(filingCount).extend({
  /** The university's teachers who have no home program, and so are on no director's list. */
  withoutProgram: z.int(),
});
export type FilingCounts = z.infer<typeof filingCounts>;

export const homeProgramChoice = z.object({ programId: id.nullable() });

export const homeProgram = homeProgramChoice.extend({
  programName: z.string().nullable(),
});
export type HomeProgram = z.infer<typeof homeProgram>;
