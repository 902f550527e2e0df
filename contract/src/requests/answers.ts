import { z } from 'zod';
import { id, paragraph, plainDate } from '../core';
import type { ProcessField } from '../processes';

const MAX_ANSWER_LENGTH = 2000;
const MAX_MAGNITUDE = 1e12;

export type Answer = string | number;

function answerTo({ type, options = [] }: ProcessField): z.ZodType<Answer> {
  switch (type) {
    case 'text':
      return paragraph(MAX_ANSWER_LENGTH);
    case 'number':
      return z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
    case 'date':
      return plainDate;
    case 'choice':
      return z.enum(options);
    case 'section':
      return id;
    case 'attachment':
      // Its file travels by a route of its own.
      return z.never('unknown_answer');
  }
}

export function isBlank(answer: unknown): boolean {
  return typeof answer === 'string'
    ? answer.trim() === ''
    : answer === null || answer === undefined;
}

/** Answers that fit these fields, without the blank ones. As in a draft, any may be missing. */
export function answersTo(
  fields: readonly ProcessField[],
): z.ZodType<Record<string, Answer | undefined>> {
  return z.preprocess(
    (answers: object) =>
      Object.fromEntries(
        Object.entries(answers).filter(([, answer]) => !isBlank(answer)),
      ),
    z.strictObject(
      Object.fromEntries(
        fields.map(field => [field.key, answerTo(field).optional()]),
      ),
      'unknown_answer',
    ),
  );
}
