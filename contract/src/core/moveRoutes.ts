import { z } from 'zod';
import { byId, comment, instant } from './fields';
import type { Flow } from './flow';

export const moveFields = z.object({
  comment: comment.nullish(),
  /** The record's `since`, where it has one. The move is refused if another was made after it. */
  since: instant.optional(),
});

interface MoveRoute<Response extends z.ZodType> {
  method: 'POST';
  path: string;
  summary: string;
  access: 'signedIn';
  params: typeof byId;
  body: typeof moveFields;
  response: Response;
}

type CamelCase<Name extends string> = Name extends `${infer Head}_${infer Rest}`
  ? `${Head}${Capitalize<CamelCase<Rest>>}`
  : Name;

/** One value per move, named as its route is: `submitWorkPlan`. */
export type PerMove<
  Subject extends string,
  Move extends string,
  Value,
> = Record<CamelCase<`${Move}_${Subject}`>, Value>;

export function perMove<Subject extends string, Move extends string, Value>(
  flow: Flow<Subject, string, Move>,
  make: (move: string) => Value,
): PerMove<Subject, Move, Value> {
  const entries = Object.keys(flow.moves).map(move => [
    `${move}_${flow.subject}`.replace(/_(.)/g, (_match, initial: string) =>
      initial.toUpperCase(),
    ),
    make(move),
  ]);
  return Object.fromEntries(entries) as PerMove<Subject, Move, Value>;
}

export function moveRoute<Response extends z.ZodType>(
  flow: Flow,
  move: string,
  response: Response,
): MoveRoute<Response> {
  return {
    method: 'POST',
    path: `${flow.path}/:id/${move}`,
    summary: `${flow.name.en.one}: ${flow.moves[move]?.en.label}`,
    access: 'signedIn',
    params: byId,
    body: moveFields,
    response,
  };
}

/** `POST <path>/:id/<move>` for each move of a flow. Each answers with the record. */
export function moveRoutes<
  Subject extends string,
  Move extends string,
  Response extends z.ZodType,
>(
  flow: Flow<Subject, string, Move>,
  record: Response,
): PerMove<Subject, Move, MoveRoute<Response>> {
  return perMove(flow, move => moveRoute(flow, move, record));
}
