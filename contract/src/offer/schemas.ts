import { z } from 'zod';
import { id, instant, personRef, plainDate } from '../core';

export const slot = z.object({
  sectionId: id,
  weekday: z.int(),
  startMin: z.int(),
  endMin: z.int(),
  /** Null when it meets in the section's room. */
  roomId: id.nullable(),
  /** Where it meets: its own room, or else the section's. */
  roomName: z.string().nullable(),
  /** Null when it starts, or ends, with the term. */
  startDate: plainDate.nullable(),
  endDate: plainDate.nullable(),
});
export type Slot = z.infer<typeof slot>;

export const sectionStatus = z.enum(['draft', 'published', 'closed']);
export type SectionStatus = z.infer<typeof sectionStatus>;

export const section = z.object({
  id,
  courseId: id,
  courseCode: z.string(),
  courseName: z.string(),
  programId: id,
  termId: id,
  groupLabel: z.string(),
  teacherId: id.nullable(),
  teacherName: z.string().nullable(),
  coTeachers: z.array(personRef),
  roomId: id.nullable(),
  roomName: z.string().nullable(),
  capacity: z.int(),
  enrolled: z.int(),
  status: sectionStatus,
  /** A cancelled section is also closed. */
  cancelledAt: instant.nullable(),
  slots: z.array(slot),
});
export type Section = z.infer<typeof section>;
