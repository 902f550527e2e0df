import { z } from 'zod';
import {
  comment,
  id,
  instant,
  line,
  personRef,
  plainDate,
  reason,
  searchQuery,
} from '../core';
import { MAX_SEATS } from '../registry/schemas';
import { MAX_SLOTS, slotFields } from './slots';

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

const sectionStatus = z.enum(['draft', 'published', 'closed']);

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

/** What is wrong with a section. A clash with a draft is the only one that blocks nothing. */
export const obstacle = reason.extend({ blocking: z.boolean() });
export type Obstacle = z.infer<typeof obstacle>;

export const managedSection = section.extend({ obstacles: z.array(obstacle) });
export type ManagedSection = z.infer<typeof managedSection>;

export const MAX_CO_TEACHERS = 30;

export const newSection = z.object({
  courseId: id,
  termId: id,
  /** The course's lowest free number when left out. */
  groupLabel: line(12).nullish(),
  capacity: z.int().min(0).max(MAX_SEATS),
  teacherId: id.nullish(),
  coTeacherIds: z.array(id).max(MAX_CO_TEACHERS).optional(),
  roomId: id.nullish(),
  slots: z.array(slotFields).max(MAX_SLOTS).optional(),
});

export const sectionChange = newSection
  .omit({ courseId: true, termId: true })
  .extend({
    /** Publishes or closes it, once the other fields have changed. */
    status: sectionStatus,
  })
  .partial();

/** A section as far as it has been filled in. */
export const sectionProposal = newSection
  .omit({ groupLabel: true })
  .partial()
  .extend({
    termId: id,
    /** The section being changed, which does not clash with itself. */
    sectionId: id.optional(),
  });
export type SectionProposal = z.infer<typeof sectionProposal>;

export const proposalCheck = z.object({
  obstacles: z.array(obstacle),
  nextGroupLabel: z.string(),
});
export type ProposalCheck = z.infer<typeof proposalCheck>;

export const candidateQuery = searchQuery.extend({
  kind: z.enum(['room', 'teacher']),
});
export type CandidateKind = z.infer<typeof candidateQuery>['kind'];

/** A room or a teacher, with what stands in the way of choosing it. */
export const candidate = z.object({
  id,
  name: z.string(),
  /** Null for a teacher. */
  seats: z.int().nullable(),
  /** Null for a room. */
  email: z.string().nullable(),
  obstacles: z.array(obstacle),
});
export type Candidate = z.infer<typeof candidate>;

export const offerableCourse = z.object({
  id,
  code: z.string(),
  name: z.string(),
  semester: z.int(),
});
export type OfferableCourse = z.infer<typeof offerableCourse>;

/** `clashing` are the drafts that have obstacles. `teacherless` have no teacher, or one who has left. */
export const sectionFilter = z.enum([
  'draft',
  'clashing',
  'teacherless',
  'published',
  'closed',
  'cancelled',
]);
export type SectionFilter = z.infer<typeof sectionFilter>;

export const offerTerm = z.object({ termId: id });

export const programSectionQuery = searchQuery.extend({
  termId: id,
  show: sectionFilter.optional(),
});

export const offerSummary = z.object({
  counts: z.record(sectionFilter, z.int()),
  /** The latest earlier term in which the program had an offer. */
  previousTerm: z.object({ id, name: z.string() }).nullable(),
});
export type OfferSummary = z.infer<typeof offerSummary>;

export const offerCopy = offerTerm.extend({ fromTermId: id });

/** How many sections a change of the whole offer reached, and how many it passed over. */
export const offerTally = z.object({ done: z.int(), skipped: z.int() });

export const sectionCancellation = z.object({ reason: comment.min(1) });

export const cancelledSection = managedSection.extend({
  /** Enrollments that had the cancelled course as their corequisite. */
  stranded: z.array(
    z.object({
      studentId: id,
      studentName: z.string(),
      courseName: z.string(),
    }),
  ),
});
export type CancelledSection = z.infer<typeof cancelledSection>;
