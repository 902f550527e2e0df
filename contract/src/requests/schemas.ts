import { z } from 'zod';
import {
  flag,
  flowFields,
  id,
  instant,
  line,
  searchQuery,
  plainDate,
} from '../core';
import {
  approverRole,
  MAX_PROCESS_FIELDS,
  processEffect,
  processVersion,
} from '../processes';
import { requestFlow } from './flow';

const requestFields = z.object({
  /** By field key. Each is checked against the process. */
  answers: z
    .record(z.string(), z.unknown())
    .refine(
      answers => Object.keys(answers).length <= MAX_PROCESS_FIELDS,
      'unknown_answer',
    ),
  /** For a student of several programs. Their newest active record, unless given. */
  recordId: id.optional(),
});

export const requestChange = requestFields.partial();

export const newRequest = requestChange.extend({ processId: id });

export const attachmentPlace = z.object({ key: line(40) });

export const attachment = attachmentPlace.extend({
  id,
  name: z.string(),
  mimeType: z.string(),
  bytes: z.int(),
});
export type Attachment = z.infer<typeof attachment>;

export const sectionChoice = z.object({
  id,
  courseName: z.string(),
  groupLabel: z.string(),
  termName: z.string(),
  teacherName: z.string().nullable(),
});
export type SectionChoice = z.infer<typeof sectionChoice>;

export const sectionChoiceQuery = z.object({
  effect: processEffect.optional(),
  recordId: id.optional(),
});

export const requestSummary = z.object({
  id,
  reference: z.string(),
  processId: id,
  name: z.string(),
  requesterId: id,
  requesterName: z.string(),
  section: sectionChoice.nullable(),
  status: flowFields(requestFlow).state,
  /** The step that it has reached, from 1. Null in a draft. */
  step: z.int().nullable(),
  stepCount: z.int(),
  approverRole: approverRole.nullable(),
  /** The last day for its step, while it waits. */
  due: plainDate.nullable(),
  /** What was said with its last move. */
  comment: z.string().nullable(),
  since: instant,
});
export type RequestSummary = z.infer<typeof requestSummary>;

export const processRequest = requestSummary.extend({
  process: processVersion,
  answers: z.record(z.string(), z.union([z.string(), z.number()])),
  attachments: z.array(attachment),
  recordId: id.nullable(),
  studentCode: z.string().nullable(),
  programName: z.string().nullable(),
  /** Differs from `approverRole` while the registrar stands in. */
  deciderRole: approverRole.nullable(),
  deciderName: z.string().nullable(),
  /** An appeal's final score before the review, and once the grades came back. */
  appealedScore: z.number().nullable(),
  reviewedScore: z.number().nullable(),
  /** Grading closed again before the teacher reviewed an approved appeal. */
  reviewLapsed: z.boolean(),
  /** The section as it is now, while an extra seat waits for a decision. */
  seats: z
    .object({
      enrolled: z.int(),
      capacity: z.int(),
      waiting: z.int(),
      roomCapacity: z.int().nullable(),
    })
    .nullable(),
  ...flowFields(requestFlow),
});
export type ProcessRequest = z.infer<typeof processRequest>;

export const myRequestsQuery = searchQuery.extend({
  /** Only those that are submitted or returned. */
  underWay: flag.optional(),
});
