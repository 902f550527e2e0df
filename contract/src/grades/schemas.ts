import { z } from 'zod';
import {
  comment,
  flag,
  id,
  instant,
  line,
  plainDate,
  searchQuery,
} from '../core';
import { score, weight } from './scores';

export const MAX_ASSESSMENTS = 30;
const MAX_SCORES_PER_SAVE = 5000;

/** Blames `field` in each item whose key an earlier item has. */
function noRepeats<Item>(
  field: string,
  message: string,
  keyOf: (item: Item) => string | undefined,
): (items: Item[], context: z.RefinementCtx) => void {
  return (items, context) => {
    const seen = new Set<string | undefined>();
    items.map(keyOf).forEach((key, index) => {
      if (key && seen.has(key)) {
        context.addIssue({ code: 'custom', message, path: [index, field] });
      }
      seen.add(key);
    });
  };
}

const assessmentFields = z.object({
  /** Without it, an assessment of the same name is the same assessment. */
  id: id.optional(),
  name: line(60),
  weight,
});

export const assessmentList = z.object({
  items: z
    .array(assessmentFields)
    .max(MAX_ASSESSMENTS)
    .superRefine(noRepeats('id', 'invalid_value', item => item.id))
    .superRefine(
      noRepeats('name', 'assessment_name_taken', item =>
        item.name.toLowerCase(),
      ),
    ),
  /** The assessments that may be left out although they have scores. */
  discardScoresOf: z.array(id).max(MAX_ASSESSMENTS).default([]),
});

export const assessment = z.object({
  id,
  sectionId: id,
  name: z.string(),
  weight: z.number(),
  /** Students see its scores as provisional. */
  released: z.boolean(),
});
export type Assessment = z.infer<typeof assessment>;

const scoreEntry = z.object({
  enrollmentId: id,
  assessmentId: id,
  score: score.nullable(),
  /** The score that the sender last saw. When given, a newer one is not overwritten. */
  lastSeen: score.nullish(),
});
export type ScoreEntry = z.infer<typeof scoreEntry>;

export const gradedSection = z.object({ sectionId: id });

export const scoreSheet = gradedSection.extend({
  scores: z
    .array(scoreEntry)
    .max(MAX_SCORES_PER_SAVE)
    .superRefine(
      noRepeats(
        'score',
        'score_repeated',
        entry => entry.enrollmentId + entry.assessmentId,
      ),
    ),
});

export const savedScores = gradedSection.extend({
  /** Those that were sent, as they are now stored. */
  scores: z.array(scoreEntry.omit({ lastSeen: true })),
  /** How many of them differ from what was stored before. */
  changed: z.int(),
});

/** A score that someone changed after the sender last saw it. */
export interface NewerScore {
  enrollmentId: string;
  assessmentId: string;
  student: string;
  assessment: string;
  saved: number | null;
  sent: number | null;
}

export const REOPENING_DAYS = 7;

export const reopening = gradedSection.extend({
  reason: comment.min(1),
  /** The last day of grading. Seven days from today when left out. */
  until: plainDate.optional(),
});

/** `closed` is unsubmitted, with neither the term's window nor a reopening open. */
const gradingState = z.enum(['open', 'reopened', 'closed', 'submitted']);
export type GradingState = z.infer<typeof gradingState>;

export const gradeBookSummary = z.object({
  /** The section's. */
  id,
  courseCode: z.string(),
  courseName: z.string(),
  groupLabel: z.string(),
  termId: id,
  termName: z.string(),
  teacherName: z.string().nullable(),
  /** Whether the caller is one of its teachers. */
  teaches: z.boolean(),
  state: gradingState,
  /** Set from a reopening until the next submission, also once the day has passed. */
  reopenedUntil: plainDate.nullable(),
  reopenReason: z.string().nullable(),
  enrolled: z.int(),
  assessmentCount: z.int(),
  scoreCount: z.int(),
});
export type GradeBookSummary = z.infer<typeof gradeBookSummary>;

const rosterEntry = z.object({
  enrollmentId: id,
  fullName: z.string(),
  studentCode: z.string(),
  /** By assessment. A blank is left out. */
  scores: z.record(z.string(), z.number()),
  savedAt: instant.nullable(),
  /** As last submitted. */
  result: z.object({ finalScore: z.number(), passed: z.boolean() }).nullable(),
});
export type RosterEntry = z.infer<typeof rosterEntry>;

export const gradeBook = gradeBookSummary.extend({
  assessments: z.array(assessment),
  roster: z.array(rosterEntry),
});
export type GradeBook = z.infer<typeof gradeBook>;

export const gradeBookQuery = searchQuery.extend({
  termId: id,
  submitted: flag.optional(),
});

export const submissionCounts = z.object({
  submitted: z.int(),
  unsubmitted: z.int(),
});
export type SubmissionCounts = z.infer<typeof submissionCounts>;
