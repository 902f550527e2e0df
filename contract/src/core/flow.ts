import { z } from 'zod';
import type { InBothLanguages } from './language';
import type { Role } from './roles';

export interface FlowState extends InBothLanguages<string> {
  tone: 'neutral' | 'info' | 'waiting' | 'good' | 'bad';
  /** Puts the record among its approver's pending approvals. */
  pending?: boolean;
}

interface MoveWords {
  /** On its button. */
  label: string;
  /** What will happen, said before it is confirmed. */
  summary: string;
  /** What happened. */
  done: string;
}

export interface FlowMove<
  State extends string = string,
> extends InBothLanguages<MoveWords> {
  from: readonly State[];
  /** Where it leads. A record with steps left may stay where it is. */
  to: State;
  by: readonly ('owner' | 'approver')[];
  comment?: 'optional' | 'required';
  irreversible?: boolean;
  /** Its effect sends the owner a notice, so the move itself sends none. */
  silent?: boolean;
}

export interface Flow<
  Subject extends string = string,
  State extends string = string,
  Move extends string = string,
> {
  /** Its name in SQL and in the change log, such as `work_plan`. */
  subject: Subject;
  name: InBothLanguages<{ one: string; many: string }>;
  /** With `/:id`, both a record's route and the link to its screen. */
  path: string;
  /** The role that an owner must hold, if any. */
  ownerRole?: Role;
  registrarReadsLog?: boolean;
  states: Record<State, FlowState>;
  /** In the order of their buttons. */
  moves: Record<Move, FlowMove<NoInfer<State>>>;
}

/** Declares the states that a kind of record goes through, and who may make which move. */
export function defineFlow<
  Subject extends string,
  State extends string,
  Move extends string,
>(flow: Flow<Subject, State, Move>): Flow<Subject, State, Move> {
  return flow;
}

type NameOf<Name extends string> = z.ZodEnum<{ [Each in Name]: Each }>;

/** The fields that every record of a flow has. `moves` are those open to the caller now. */
export function flowFields<State extends string, Move extends string>(
  flow: Flow<string, State, Move>,
): { state: NameOf<State>; moves: z.ZodArray<NameOf<Move>> } {
  return {
    state: z.enum(Object.keys(flow.states) as State[]),
    moves: z.array(z.enum(Object.keys(flow.moves) as Move[])),
  };
}
