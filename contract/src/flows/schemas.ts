import { z } from 'zod';
import { id, instant, line, moveFields, searchQuery } from '../core';
import { flowSubjects } from '../flowTable';

const subject = z.enum(flowSubjects);

export const MAX_MOVED_AT_ONCE = 200;

export const bulkMove = moveFields.omit({ since: true }).extend({
  subject,
  move: line(40),
  ids: z.array(id).min(1).max(MAX_MOVED_AT_ONCE),
});

export const bulkOutcome = z.object({
  moved: z.array(id),
  refused: z.array(z.object({ id, code: z.string(), detail: z.string() })),
});
export type BulkOutcome = z.infer<typeof bulkOutcome>;

export const pendingApproval = z.object({
  id,
  subject,
  state: z.string(),
  name: z.string(),
  detail: z.string().nullable(),
  since: instant,
});
export type PendingApproval = z.infer<typeof pendingApproval>;

export const pendingQuery = searchQuery.extend({ subject: subject.optional() });

export const pendingCount = z.object({ subject, count: z.int() });
export type PendingCount = z.infer<typeof pendingCount>;
