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
import { deadline } from '../reminders/schemas';
import { legalCaseFlow } from './flow';

export const legalCaseKind = z.enum(['case', 'contract']);

export const legalCaseStatus = flowFields(legalCaseFlow).state;

export const legalCaseFields = z.object({
  kind: legalCaseKind,
  title: line(200),
  parties: paragraph(1000).min(1),
  /** Sets the next due date, or removes it when null. */
  dueDate: plainDate.nullish(),
  /** Whoever registers it, unless given. */
  ownerId: id.optional(),
  /** Makes the move that leads there. */
  status: legalCaseStatus.optional(),
});

export const legalCaseSummary = z.object({
  id,
  reference: z.string(),
  kind: legalCaseKind,
  title: z.string(),
  parties: z.string(),
  /** The earliest due date that is not met yet. */
  dueDate: plainDate.nullable(),
  status: legalCaseStatus,
  ownerId: id,
  ownerName: z.string(),
});
export type LegalCaseSummary = z.infer<typeof legalCaseSummary>;

export const legalDeadline = deadline.extend({ caseId: id });
export type LegalDeadline = z.infer<typeof legalDeadline>;

export const legalCase = legalCaseSummary.extend({
  ...flowFields(legalCaseFlow),
  deadlines: z.array(legalDeadline),
  /** The owner has left the office, so every officer gets the reminders. */
  needsOwner: z.boolean(),
  deletable: z.boolean(),
});
export type LegalCase = z.infer<typeof legalCase>;

export const legalCaseQuery = searchQuery.extend({
  kind: legalCaseKind.optional(),
  status: legalCaseStatus.optional(),
  mine: flag.optional(),
});
export type LegalCaseQuery = Partial<z.infer<typeof legalCaseQuery>>;

export const legalNoteFields = z.object({
  body: paragraph(4000).min(1),
  /** The day that it is about. Today, unless given. */
  notedOn: plainDate.optional(),
});

export const legalNote = legalNoteFields.required().extend({
  id,
  caseId: id,
  authorName: z.string(),
  createdAt: instant,
});
export type LegalNote = z.infer<typeof legalNote>;
