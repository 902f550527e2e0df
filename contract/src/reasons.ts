import type {
  ExplainedReason,
  Language,
  Problem,
  Reason,
  ReasonDefinition,
} from './core';
import { fieldReasons } from './core/fieldReasons';
import { requestReasons } from './core/requestReasons';
import { accountsReasons } from './accounts/reasons';
import { admissionsReasons } from './admissions/reasons';
import { callsReasons } from './calls/reasons';
import { certificatesReasons } from './certificates/reasons';
import { enrollmentReasons } from './enrollment/reasons';
import { evaluationsReasons } from './evaluations/reasons';
import { exportsReasons } from './exports/reasons';
import { flowsReasons } from './flows/reasons';
import { gradesReasons } from './grades/reasons';
import { graduatesReasons } from './graduates/reasons';
import { importsReasons } from './imports/reasons';
import { legalReasons } from './legal/reasons';
import { offerReasons } from './offer/reasons';
import { peopleReasons } from './people/reasons';
import { plannerReasons } from './planner/reasons';
import { plansReasons } from './plans/reasons';
import { processesReasons } from './processes/reasons';
import { progressReasons } from './progress/reasons';
import { projectsReasons } from './projects/reasons';
import { registrationReasons } from './registration/reasons';
import { registryReasons } from './registry/reasons';
import { remindersReasons } from './reminders/reasons';
import { requestsReasons } from './requests/reasons';
import { workPlansReasons } from './workPlans/reasons';
import { waitlistsReasons } from './waitlists/reasons';

export const reasons = {
  ...fieldReasons,
  ...registrationReasons,
  ...requestReasons,
  ...accountsReasons,
  ...admissionsReasons,
  ...callsReasons,
  ...certificatesReasons,
  ...enrollmentReasons,
  ...evaluationsReasons,
  ...exportsReasons,
  ...flowsReasons,
  ...gradesReasons,
  ...graduatesReasons,
  ...importsReasons,
  ...legalReasons,
  ...offerReasons,
  ...peopleReasons,
  ...plannerReasons,
  ...plansReasons,
  ...processesReasons,
  ...progressReasons,
  ...projectsReasons,
  ...registryReasons,
  ...remindersReasons,
  ...requestsReasons,
  ...workPlansReasons,
  ...waitlistsReasons,
};

export type ReasonCode = keyof typeof reasons;

/** A reason with exactly the facts that its text needs. */
export type KnownReason = {
  [Code in ReasonCode]: (typeof reasons)[Code] extends ReasonDefinition<
    infer Facts
  >
    ? { code: Code; field?: string } & Facts
    : never;
}[ReasonCode];

export function isReasonCode(code: string): code is ReasonCode {
  return Object.hasOwn(reasons, code);
}

// A newer server may know a code that an installed app does not.
function definitionOf({ code }: Reason): ReasonDefinition<unknown> {
  return reasons[
    isReasonCode(code) ? code : 'against_rule'
  ] as ReasonDefinition<unknown>;
}

export function describeReason(reason: Reason, language: Language): string {
  const text = definitionOf(reason)[language];
  return typeof text === 'string' ? text : text(reason);
}

/** The input that a reason is about, if any. */
export function fieldOf(reason: Reason): string | undefined {
  return (reason.field as string | undefined) ?? definitionOf(reason).field;
}

export function explainReason(
  reason: Reason,
  language: Language,
): ExplainedReason {
  const field = fieldOf(reason);
  return {
    ...reason,
    ...(field && { field }),
    detail: describeReason(reason, language),
  };
}

export function toProblem(all: readonly Reason[], language: Language): Problem {
  const main = all[0] ?? { code: 'against_rule' };
  return {
    status: definitionOf(main).status,
    code: main.code,
    detail: describeReason(main, language),
    reasons: all.map(reason => explainReason(reason, language)),
  };
}
