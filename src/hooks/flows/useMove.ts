import { moveRoute, type Flow } from '@aulario/contract';
import { z } from 'zod';
import { useLanguage } from '../useLanguage';
import { useWrite } from '../useWrite';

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
