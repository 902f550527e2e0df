import { z } from 'zod';
import { id, plainDate } from '../core';

export const transcriptResult = z.object({
  courseCode: z.string(),
  courseName: z.string(),
  credits: z.int(),
  /** Null for a result that was recorded without one. It stays out of averages. */
  finalScore: z.number().nullable(),
  passed: z.boolean(),
  /** From before Aulario or from elsewhere, and recorded by the registrar. */
  external: z.boolean(),
});
export type TranscriptResult = z.infer<typeof transcriptResult>;

/** Weighted by credits, to two decimals. Null when no scored result has credits. */
const average = z.number().nullable();

const transcriptTerm = z.object({
  id,
  name: z.string(),
  average,
  results: z.array(transcriptResult),
});
export type TranscriptTerm = z.infer<typeof transcriptTerm>;

export const transcript = z.object({
  /** Null for a person who has no student record. */
  record: z
    .object({
      id,
      fullName: z.string(),
      studentCode: z.string(),
      programName: z.string(),
      /** What graduating from the record's plan takes. */
      totalCredits: z.int(),
    })
    .nullable(),
  /** The day it was read, which a copy kept on a phone goes on showing. */
  asOf: plainDate,
  cumulativeAverage: average,
  earnedCredits: z.int(),
  /** The oldest first. */
  terms: z.array(transcriptTerm),
});
export type Transcript = z.infer<typeof transcript>;

/** What a student may see of their scores in one course. */
export const courseGrades = z.object({
  /** The enrollment's. */
  id,
  sectionId: id,
  courseCode: z.string(),
  courseName: z.string(),
  groupLabel: z.string(),
  assessments: z.array(
    z.object({
      id,
      name: z.string(),
      weight: z.number(),
      /** Null until the teacher releases or submits it. */
      score: z.number().nullable(),
      /** Released but not submitted, so it may still change. */
      provisional: z.boolean(),
    }),
  ),
  result: z.object({ finalScore: z.number(), passed: z.boolean() }).nullable(),
});
export type CourseGrades = z.infer<typeof courseGrades>;
