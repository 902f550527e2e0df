import { z } from 'zod';
import { comment, flag, id, instant, pageQuery, reason } from '../core';
import { section } from '../offer/schemas';

export const enrollment = z.object({
  id,
  studentId: id,
  recordId: id,
  sectionId: id,
  status: z.enum(['active', 'dropped']),
  createdAt: instant,
});

/** An enrollment, with those that can stay only while it does: it is their corequisite. */
export const seat = enrollment.extend({
  neededBy: z.array(z.object({ id, courseName: z.string() })),
});
export type Seat = z.infer<typeof seat>;

export const newEnrollment = z.object({
  sectionId: id,
  /** When left out, the newest active record whose plan has the course. */
  recordId: id.nullish(),
});

export const newTimetable = newEnrollment.pick({ recordId: true }).extend({
  /** Of one term, in any order. */
  sectionIds: z.array(id).min(1).max(20),
});

export const dropRequest = z.object({
  /** The registrar must give one. */
  reason: comment.nullish(),
  /** Further enrollments of the same student and term. All are dropped, or none. */
  together: z.array(id).max(50).default([]),
});

export const termOfferQuery = pageQuery.extend({
  /** The current term when left out. */
  termId: id.optional(),
  recordId: id.optional(),
  /** Gives a student the list that everyone else gets, in place of their own plan's offer. */
  all: flag.optional(),
});

export const offeredSection = section.extend({
  /** These two are those of the student's own plan, whichever program offers the section. */
  credits: z.int(),
  semester: z.int(),
  seatsLeft: z.int(),
  enrollment: seat.nullable(),
  /** What would refuse this student now. */
  reasons: z.array(reason),
  waiting: z.int(),
  /** 1 is next in line. */
  waitlistPlace: z.int().nullable(),
});
export type OfferedSection = z.infer<typeof offeredSection>;

export const recordEnrollment = seat.extend({
  courseCode: z.string(),
  courseName: z.string(),
  groupLabel: z.string(),
  termName: z.string(),
  hasResult: z.boolean(),
  droppedAt: instant.nullable(),
  dropReason: z.string().nullable(),
});
export type RecordEnrollment = z.infer<typeof recordEnrollment>;
