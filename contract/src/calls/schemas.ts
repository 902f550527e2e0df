import { z } from 'zod';
import {
  flag,
  flowFields,
  id,
  instant,
  line,
  paragraph,
  plainDate,
  searchQuery,
} from '../core';
import { callApplicationFlow, teachingCallFlow } from './flow';

export const callApplication = z.object({
  id,
  callId: id,
  callTitle: z.string(),
  programName: z.string(),
  teacherId: id,
  teacherName: z.string(),
  note: z.string(),
  /** The director's decision. `state` also tells of withdrawal. */
  status: z.enum(['applied', 'shortlisted', 'selected', 'rejected']),
  withdrawnAt: instant.nullable(),
  createdAt: instant,
  ...flowFields(callApplicationFlow),
});
export type CallApplication = z.infer<typeof callApplication>;
export type CallApplicationState = CallApplication['state'];

export const callApplicationSummary = callApplication.omit({ moves: true });
export type CallApplicationSummary = z.infer<typeof callApplicationSummary>;

export const cvNote = z.object({ note: paragraph(4000).min(1) });

export const callApplicationQuery = searchQuery.extend({
  state: callApplication.shape.state.optional(),
});

export const teachingCall = z.object({
  id,
  programId: id,
  programName: z.string(),
  title: z.string(),
  profile: z.string(),
  vacancies: z.int(),
  deadline: plainDate,
  status: flowFields(teachingCallFlow).state,
  /** Open, and not past the end of its deadline's day at the institution. */
  accepting: z.boolean(),
  /** Whether the caller can change it. */
  editable: z.boolean(),
  /** Its applications, counted for its director and the registrar. */
  tally: z
    .object({ received: z.int(), waiting: z.int(), selected: z.int() })
    .nullable(),
  myApplication: callApplication.pick({ id: true, state: true }).nullable(),
  ...flowFields(teachingCallFlow),
});
export type TeachingCall = z.infer<typeof teachingCall>;

export const callSummary = teachingCall.omit({ state: true, moves: true });
export type CallSummary = z.infer<typeof callSummary>;

export const callFields = z.object({
  programId: id,
  title: line(120),
  profile: paragraph(4000).min(1),
  vacancies: z.int().min(1).max(100),
  deadline: plainDate,
});

export const newCall = callFields.extend({
  /** The start of the profile, unless given. */
  title: callFields.shape.title.optional(),
  vacancies: callFields.shape.vacancies.default(1),
});

export const callChange = callFields
  .omit({ programId: true })
  .extend({
    /** Makes the move that leads there. */
    status: teachingCall.shape.status,
  })
  .partial();

export const callQuery = searchQuery.extend({
  status: teachingCall.shape.status.optional(),
  /** Only those that take applications today. */
  accepting: flag.optional(),
  /** Only those to which the caller has applied, or has not. */
  applied: flag.optional(),
  /** Only those of the programs that the caller directs. */
  mine: flag.optional(),
});
export type CallQuery = Partial<z.infer<typeof callQuery>>;
