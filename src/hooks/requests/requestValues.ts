import {
  answersTo,
  comment,
  id,
  isBlank,
  validate,
  type Answer,
  type Attachment,
  type ProcessField,
  type ProcessRequest,
} from '@aulario/contract';
import { z } from 'zod';
import type { PickedFile } from '../../types/device';

/** An attachment field holds a file that is on the phone, or one that the server has. */
export type HeldFile = PickedFile | Attachment;

const requestValues = z.object({
  answers: z.record(z.string(), z.custom<Answer | HeldFile | null>()),
  recordId: id.optional(),
  comment: comment.nullable(),
  /** Whether it is being submitted, and not just kept as a draft. */
  isFinal: z.boolean(),
});
export type RequestValues = z.infer<typeof requestValues>;
type HeldAnswers = RequestValues['answers'];

export function heldAnswers(
  fields: readonly ProcessField[],
  request?: ProcessRequest,
): HeldAnswers {
  return Object.fromEntries(
    fields.map(({ key }) => [
      key,
      request?.answers[key] ??
        request?.attachments.find(file => file.key === key) ??
        null,
    ]),
  );
}

export function withoutFiles(
  fields: readonly ProcessField[],
  answers: HeldAnswers,
): Record<string, unknown> {
  return Object.fromEntries(
    fields
      .filter(({ type }) => type !== 'attachment')
      .map(({ key }) => [key, answers[key]]),
  );
}

export function valuesFor(
  fields: readonly ProcessField[],
): typeof requestValues {
  return requestValues.superRefine(({ answers, isFinal }, context) => {
    const { faults = [] } = validate(
      answersTo(fields),
      withoutFiles(fields, answers),
    );
    const missing = fields
      .filter(
        ({ key, required }) => isFinal && required && isBlank(answers[key]),
      )
      .map(({ key }) => ({ code: 'required', field: key }));
    for (const { code, field, ...params } of [...faults, ...missing]) {
      context.addIssue({
        code: 'custom',
        message: code,
        params,
        path: ['answers', field],
      });
    }
  });
}
