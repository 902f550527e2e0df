import { z } from 'zod';
import { id, instant, pageQuery } from '../core';
import { flowSubjects, flowTable } from '../flowTable';

const subjectsWithoutFlow = [
  'student_record',
  'section',
  'user',
  'term',
  'graduate',
  'certificate',
  'plan',
  'program',
  'equivalence',
  'room',
  'institution',
] as const;

/** The kinds of record whose screen shows a history. */
const historySubject = z.enum([...subjectsWithoutFlow, ...flowSubjects]);
export type HistorySubject = z.infer<typeof historySubject>;

/** Those whose whole log the registrar reads. */
export const registrarSubjects: HistorySubject[] = [
  ...subjectsWithoutFlow,
  ...flowTable.filter(flow => flow.registrarReadsLog).map(flow => flow.subject),
];

export const change = z.object({
  field: z.string(),
  old: z.unknown(),
  new: z.unknown(),
  /** The part of the record that changed, such as a student and an assessment. */
  about: z.string().nullish(),
  /** The move of a flow that made the change. */
  move: z.string().nullish(),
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
