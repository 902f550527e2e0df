import { clockTime, type TurnStart } from '@aulario/contract';
import { useFormat } from '../useFormat';

/** `Tuesday 9 February · 08:00`. */
export function useTurnWording(): (turn: TurnStart) => string {
  const format = useFormat();
  return ({ date, startMin }) =>
    `${format.longDay(date)} · ${clockTime(startMin)}`;
}
