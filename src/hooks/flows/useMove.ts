import { moveRoute, type Flow, type FlowMove } from '@aulario/contract';
import { z } from 'zod';
import { useLanguage } from '../useLanguage';
import { useWrite } from '../useWrite';

/** A move that waits to be confirmed. */
export interface AskedMove {
  move: string;
  rule: FlowMove;
  /** What is being decided on, as the dialog's title. */
  name: string;
  /** A dialog decides on the step at which it opened, also when it is confirmed twice. */
  since?: string;
}

export type MakeMove = (choice: {
  move: string;
  comment: string;
  since?: string;
}) => Promise<unknown>;

export function useMove(flow: Flow, id: string): MakeMove {
  const language = useLanguage();
  return useWrite<Parameters<MakeMove>[0], string>(
    async ({ move, ...body }, call) => {
      await call(moveRoute(flow, move, z.unknown()), {
        params: { id },
        body,
      });
      return move;
    },
    { success: move => flow.moves[move]?.[language].done ?? '' },
  ).mutateAsync;
}
