import { z } from 'zod';
import { flag, id, instant, line, pageQuery, plainDate } from '../core';
import { flowSubjects } from '../flowTable';

/** Something to do by a day: a project's deliverable, or a case's due date. */
export const deadlineFields = z.object({ title: line(160), due: plainDate });

export const deadlineChange = deadlineFields
  .extend({ done: z.boolean() })
  .partial();

export const deadline = deadlineChange.required().extend({ id });
export type Deadline = z.infer<typeof deadline>;

/** `week` runs from today to Sunday and, on a weekend, to the Sunday after. */
export const agendaPeriod = z.enum(['overdue', 'week', 'later']);
export type AgendaPeriod = z.infer<typeof agendaPeriod>;

export const agendaScope = z.object({
  subject: z.enum(flowSubjects),
  /** Leaves out the rest of the caller's office. */
  mine: flag.optional(),
});
export type AgendaScope = z.infer<typeof agendaScope>;

export const agendaQuery = pageQuery.extend({
  ...agendaScope.shape,
  period: agendaPeriod.optional(),
});

export const agendaItem = deadlineFields.extend({
  id,
  period: agendaPeriod,
  recordId: id,
  recordTitle: z.string(),
  ownerName: z.string().nullable(),
});
export type AgendaItem = z.infer<typeof agendaItem>;

export const agendaCounts = z.record(agendaPeriod, z.int());
export type AgendaCounts = z.infer<typeof agendaCounts>;

export const reminder = z.object({
  id: z.string(),
  at: instant,
  title: z.string(),
  body: z.string(),
  link: z.string(),
});
