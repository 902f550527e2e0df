import { z } from 'zod';
import { comment, id, instant } from '../core';
import { MAX_TURNS, turn, turnBasis, turnFaults, turnStart } from './turns';

/** What is left out is off. */
export const registrationFields = z
  .object({
    creditLimit: z.int().min(1).max(200).nullable().default(null),
    turnBasis: turnBasis.default('credits'),
    turns: z.array(turn).max(MAX_TURNS).default([]),
  })
  .superRefine((rules, context) =>
    turnFaults(rules.turns, rules.turnBasis).forEach(({ code, index, field }) =>
      context.addIssue({
        code: 'custom',
        message: code,
        path: ['turns', index, field],
      }),
    ),
  );

export const registrationRules = z.object({
  /** The term's. */
  id,
  termName: z.string(),
  creditLimit: z.int().nullable(),
  turnBasis,
  turns: z.array(turn),
});
export type RegistrationRules = z.infer<typeof registrationRules>;

export const newHold = z.object({ recordId: id, reason: comment.min(1) });

export const hold = newHold.extend({
  id,
  studentId: id,
  fullName: z.string(),
  studentCode: z.string(),
  programName: z.string(),
  createdAt: instant,
});
export type Hold = z.infer<typeof hold>;

/** What a term that has rules asks of one of a student's records. */
const ownTermRules = z.object({
  termId: id,
  termName: z.string(),
  recordId: id,
  programName: z.string(),
  creditLimit: z.int().nullable(),
  /** Null without turns, and once theirs has begun. */
  turn: turnStart.nullable(),
});

export const myRegistration = z.object({
  terms: z.array(ownTermRules),
  holds: z.array(hold),
});
export type MyRegistration = z.infer<typeof myRegistration>;
