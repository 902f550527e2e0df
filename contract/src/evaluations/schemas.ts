import { z } from 'zod';
import { flag, id, line, page, searchQuery } from '../core';

export const MAX_RATING = 5;
export const MAX_QUESTIONS = 20;

const questionFields = z.object({ es: line(200), en: line(200) });
export type QuestionFields = z.infer<typeof questionFields>;

export const questionList = z.object({
  items: z.array(questionFields).min(1).max(MAX_QUESTIONS),
});

/** A question's `text` is in the request's language. */
export const questionnaire = page(
  questionFields.extend({ text: z.string() }),
).extend({
  /** Rises with each edit. The default questions are version 0. */
  version: z.int(),
  /** True once anyone has answered it. */
  frozen: z.boolean(),
});
export type Questionnaire = z.infer<typeof questionnaire>;

export const evaluatedSection = z.object({ sectionId: id });

export const newEvaluation = evaluatedSection.extend({
  /** In the order of the questions. */
  answers: z.array(z.int().min(1).max(MAX_RATING)).min(1).max(MAX_QUESTIONS),
  /** The questionnaire that was answered. Given, it guards against an edit made meanwhile. */
  version: z.int32().optional(),
});

const taughtSection = z.object({
  id,
  termId: id,
  termName: z.string(),
  courseCode: z.string(),
  courseName: z.string(),
  groupLabel: z.string(),
  teacherName: z.string().nullable(),
});

export const sectionToEvaluate = taughtSection.extend({
  answered: z.boolean(),
});
export type SectionToEvaluate = z.infer<typeof sectionToEvaluate>;

/** The figures are null until 3 have answered, and then change only by 3 responses or more. */
export const sectionEvaluation = taughtSection.extend({
  /** In the order of the questions. */
  averages: z.array(z.number()).nullable(),
  overall: z.number().nullable(),
  /** How many responses the figures cover, which may be fewer than exist. */
  responses: z.int().nullable(),
});
export type SectionEvaluation = z.infer<typeof sectionEvaluation>;

export const evaluationQuery = searchQuery.extend({
  termId: id,
  /** Only the sections that the caller teaches. */
  mine: flag.optional(),
});
