import type { z } from 'zod';
import type { Reason } from './core';
import { isReasonCode } from './reasons';

export type Validated<Value> =
  { value: Value; faults?: undefined } | { faults: FieldFault[] };

export type FieldFault = Reason & { field: string };

const FORMAT_REASONS: Record<string, string> = {
  email: 'invalid_email',
  date: 'invalid_date',
};
const TYPE_REASONS: Record<string, string> = {
  number: 'not_a_number',
  int: 'not_a_whole_number',
};

function reasonFor(issue: z.core.$ZodIssue): Reason {
  // A schema names its own reason by giving the code as the message.
  if (isReasonCode(issue.message)) {
    return {
      ...(issue.code === 'custom' && issue.params),
      code: issue.message,
    };
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  switch (issue.code) {
    case 'too_small':
      return {
        code: issue.origin === 'string' ? 'too_short' : 'too_low',
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'too_long' : 'too_high',
        limit: Number(issue.maximum),
      };
    case 'invalid_format':
      return { code: FORMAT_REASONS[issue.format] ?? 'invalid_value' };
    case 'invalid_type':
      return { code: TYPE_REASONS[issue.expected] ?? 'invalid_value' };
    default:
      return { code: 'invalid_value' };
  }
}

/** Checks input the same way, with the same words, in a form and on the server. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Validated<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { value: result.data };
  }
  return {
    faults: result.error.issues.map(issue => ({
      ...reasonFor(issue),
      field: issue.path.join('.'),
    })),
  };
}
