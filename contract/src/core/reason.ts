import { z } from 'zod';
import type { InBothLanguages } from './language';

type Status = 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503;

type Wording<Facts> = InBothLanguages<string | ((facts: Facts) => string)> & {
  /** The input beside which a form shows it, when that is always the same. */
  field?: string;
};

export type ReasonDefinition<Facts> = Wording<Facts> & { status: Status };

/** Declares why a request may be refused. `Facts` are what its text names. */
export function defineReason<Facts = object>(
  status: Status,
  wording: Wording<Facts>,
): ReasonDefinition<Facts> {
  return { status, ...wording };
}

/** A reason's code, with its facts as further fields. */
export const reason = z.looseObject({ code: z.string() });
export type Reason = z.infer<typeof reason>;

export const explainedReason = reason.extend({
  detail: z.string(),
  /** The input at fault, as a dotted path such as `slots.0.endMin`. */
  field: z.string().optional(),
});
export type ExplainedReason = z.infer<typeof explainedReason>;

/** The body of every refusal (RFC 9457). `code` and `detail` repeat the first reason. */
export const problem = z.object({
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  reasons: z.array(explainedReason),
});
export type Problem = z.infer<typeof problem>;
