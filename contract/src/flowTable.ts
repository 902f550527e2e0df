import type { Flow, Language } from './core';
import { applicationFlow } from './admissions/flow';
import { callApplicationFlow, teachingCallFlow } from './calls/flow';
import { legalCaseFlow } from './legal/flow';
import { processFlow } from './processes/flow';
import { projectFlow } from './projects/flow';
import { requestFlow } from './requests/flow';
import { workPlanFlow } from './workPlans/flow';

/** Every flow. The database's rules, the queue and the history derive from it. */
export const flowTable = [
  // In the order in which Home counts them.
  applicationFlow,
  requestFlow,
  workPlanFlow,
  teachingCallFlow,
  callApplicationFlow,
  projectFlow,
  legalCaseFlow,
  processFlow,
] as const;

export const flowSubjects = flowTable.map(flow => flow.subject);
export type FlowSubject = (typeof flowSubjects)[number];

export function flowOf(subject: string): Flow | undefined {
  return flowTable.find(flow => flow.subject === subject);
}

export function recordLink({
  subject,
  id,
}: {
  subject: string;
  id: string;
}): string {
  return `${flowOf(subject)?.path}/${id}`;
}

export interface Standing {
  subject: string;
  state: string;
}

// A stored notice or log entry may name a state that this release does not know.
export function stateName(
  { subject, state }: Standing,
  language: Language,
): string {
  return flowOf(subject)?.states[state]?.[language] ?? state;
}
