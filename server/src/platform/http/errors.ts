import { isReasonCode, type Reason } from '@aulario/contract';
import { NoResultError } from 'kysely';
import { DatabaseError } from 'pg';
import { isUnreachable } from '../database/connections';
import { Refusal } from '../refusal';

export const UNAVAILABLE = { code: 'unavailable', retryAfter: 2 } as const;

const RAISED_BY_A_RULE = 'AU001';

// A whole SQLSTATE, or its two-character class.
const REASON_BY_STATE: Record<string, string> = {
  '42501': 'forbidden',
  '23503': 'broken_reference',
  '23': 'against_rule',
  '22': 'invalid_value',
};

function databaseReasons({
  code = '',
  constraint,
  dataType: reasons,
}: DatabaseError): Reason[] | undefined {
  if (code === RAISED_BY_A_RULE && reasons) {
    return JSON.parse(reasons) as Reason[];
  }
  // A constraint that is named after a reason gives that reason.
  if (constraint && isReasonCode(constraint)) {
    return [{ code: constraint }];
  }
  const general = REASON_BY_STATE[code] ?? REASON_BY_STATE[code.slice(0, 2)];
  return general ? [{ code: general }] : undefined;
}

/** Why a request was refused, or nothing if the fault is the server's. */
export function reasonsOf(
  error: Error & { statusCode?: number },
): readonly Reason[] | undefined {
  if (error instanceof Refusal) {
    return error.reasons;
  }
  if (error instanceof NoResultError) {
    return [{ code: 'not_found' }];
  }
  if (isUnreachable(error)) {
    return [UNAVAILABLE];
  }
  if (error instanceof DatabaseError) {
    return databaseReasons(error);
  }
  if (error.statusCode && error.statusCode < 500) {
    return [{ code: error.statusCode === 413 ? 'too_large' : 'malformed' }];
  }
  return undefined;
}
