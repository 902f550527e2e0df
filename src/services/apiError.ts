import type { Problem } from '@aulario/contract';

/** Only after `refused` is it certain that the server changed nothing. */
export type FailureKind = 'refused' | 'server' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly problem?: Problem;

  constructor(kind: FailureKind, problem?: Problem) {
    super(problem?.code ?? kind);
    this.kind = kind;
    this.problem = problem;
  }
}

/** The server's answer, if the error is a refusal rather than a fault. */
export function refusalIn(error: unknown): Problem | undefined {
  return error instanceof ApiError && error.kind === 'refused'
    ? error.problem
    : undefined;
}
