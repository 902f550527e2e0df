import type { KnownReason, Reason } from '@aulario/contract';

/** A request turned down for reasons that its sender can read. */
export class Refusal extends Error {
  readonly reasons: readonly Reason[];

  constructor(reasons: KnownReason | readonly Reason[]) {
    const all = 'code' in reasons ? [reasons as Reason] : reasons;
    super(all[0]?.code);
    this.reasons = all;
  }
}
