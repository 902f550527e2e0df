import { z } from 'zod';
import {
  comment,
  flag,
  flowFields,
  id,
  line,
  paragraph,
  personRef,
  plainDate,
  searchQuery,
} from '../core';
import { deadline } from '../reminders/schemas';
import { projectFlow } from './flow';
import { money } from './money';

export const projectType = z.enum(['research', 'extension']);
export type ProjectType = z.infer<typeof projectType>;

export const projectStatus = flowFields(projectFlow).state;
export type ProjectStatus = z.infer<typeof projectStatus>;

export const projectFields = z.object({
  type: projectType,
  title: line(200),
  objective: paragraph(2000).nullish(),
  memberIds: z
    .array(id)
    .max(50)
    .overwrite(ids => [...new Set(ids)])
    .optional(),
  /** In the institution's currency. */
  budget: money,
  start: plainDate,
  end: plainDate,
});

export const projectChange = projectFields
  .extend({
    /** Makes the move that leads there. */
    status: projectStatus,
    /** Logged with the change. */
    reason: comment.nullable(),
  })
  .partial();

export const projectSummary = z.object({
  id,
  type: projectType,
  title: z.string(),
  leaderId: id,
  leaderName: z.string(),
  memberIds: z.array(id),
  budget: z.number(),
  start: plainDate,
  end: plainDate,
  status: projectStatus,
  deliverableCount: z.int(),
  deliveredCount: z.int(),
  /** The earliest day on which an open deliverable is due. */
  nextDue: plainDate.nullable(),
});
export type ProjectSummary = z.infer<typeof projectSummary>;

/** Whether its deliverables are being followed, with reminders and ticks. */
export function isUnderWay({ status }: ProjectSummary): boolean {
  return status === 'approved' || status === 'active';
}

export const deliverable = deadline.extend({ projectId: id });
export type Deliverable = z.infer<typeof deliverable>;

export const project = projectSummary.extend({
  ...flowFields(projectFlow),
  objective: z.string().nullable(),
  /** What the office asked for, while the project is a returned draft. */
  returnComment: z.string().nullable(),
  members: z.array(personRef),
  deliverables: z.array(deliverable),
  /** What the caller can change now. */
  editable: z.array(z.enum([...projectFields.keyof().options, 'deliverables'])),
});
export type Project = z.infer<typeof project>;

export const projectQuery = searchQuery.extend({
  type: projectType.optional(),
  status: projectStatus.optional(),
  /** Only those that the caller leads or is a member of. */
  mine: flag.optional(),
});
export type ProjectQuery = Partial<z.infer<typeof projectQuery>>;

export const budgetTotal = z.object({
  type: projectType,
  status: projectStatus,
  count: z.int(),
  /** Decimal text, since a sum may have more digits than a JSON number keeps. */
  total: z.string(),
});
export type BudgetTotal = z.infer<typeof budgetTotal>;

export const MIN_NAME_SEARCH = 3;
export const MAX_NAMES_FOUND = 20;

export const memberSearch = z.object({
  search: line(100).min(MIN_NAME_SEARCH),
});

export const possibleMember = personRef.extend({
  role: z.enum(['teacher', 'student']),
  /** Tells apart two students of the same name. */
  programName: z.string().nullable(),
});
export type PossibleMember = z.infer<typeof possibleMember>;
