import { z } from 'zod';
import { id, instant, pageQuery } from '../core';

/** The kinds of record whose screen shows a history. */
export const historySubject = z.enum([
  'institution',
  'plan',
  'program',
  'room',
  'section',
  'student_record',
  'term',
  'user',
]);
export type HistorySubject = z.infer<typeof historySubject>;

export const change = z.object({
  field: z.string(),
  old: z.unknown(),
  new: z.unknown(),
  /** The part of the record that changed, such as a student and an assessment. */
  about: z.string().nullish(),
});
export type Change = z.infer<typeof change>;

export const historyEntry = z.object({
  id: z.int(),
  at: instant,
  /** Null when an operator's command made the change. */
  actorName: z.string().nullable(),
  subject: historySubject,
  subjectId: id,
  /** What the record was called at the time. */
  subjectName: z.string(),
  changes: z.array(change),
  reason: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const historyQuery = pageQuery.extend({
  subject: historySubject.optional(),
  subjectId: id.optional(),
});
