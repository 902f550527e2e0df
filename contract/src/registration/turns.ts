import { z } from 'zod';
import { plainDate } from '../core';

export const MAX_TURNS = 20;

export const turnBasis = z.enum(['credits', 'average']);
export type TurnBasis = z.infer<typeof turnBasis>;

/** On the institution's clock. */
export const turnStart = z.object({
  date: plainDate,
  startMin: z
    .int('invalid_time')
    .min(0, 'invalid_time')
    .max(1439, 'invalid_time'),
});
export type TurnStart = z.infer<typeof turnStart>;

export const turn = turnStart.extend({
  /** The earned credits, or the average, that it takes. */
  minimum: z.number().min(0).max(1000).multipleOf(0.01),
});
export type Turn = z.infer<typeof turn>;

/** How many active students have these earned credits, or this average. */
export const meritCount = z.object({ merit: z.number(), students: z.int() });
export type MeritCount = z.infer<typeof meritCount>;

export function startsAfter(a: TurnStart, b: TurnStart): boolean {
  return a.date === b.date ? a.startMin > b.startMin : a.date > b.date;
}

/** Each student falls in the first turn whose minimum they reach. */
export function turnSizes(
  minimums: readonly number[],
  counts: readonly MeritCount[],
): number[] {
  const turnOf = ({ merit }: MeritCount): number =>
    minimums.findIndex(minimum => merit >= minimum);
  return minimums.map((_minimum, index) =>
    counts
      .filter(count => turnOf(count) === index)
      .reduce((sum, { students }) => sum + students, 0),
  );
}

interface TurnFault {
  code: string;
  index: number;
  field: keyof Turn;
}

/** Each turn asks for less and starts later than the one before, and the last leaves nobody out. */
export function turnFaults(
  turns: readonly Turn[],
  basis: TurnBasis,
): TurnFault[] {
  return turns.flatMap((each, index) => {
    const before = turns[index - 1];
    const next = turns[index + 1];
    const { minimum } = each;
    const checks: [string, keyof Turn, boolean | undefined][] = [
      ['not_a_whole_number', 'minimum', basis === 'credits' && minimum % 1 > 0],
      ['not_an_average', 'minimum', basis === 'average' && minimum > 5],
      ['turn_asks_too_little', 'minimum', next && minimum <= next.minimum],
      ['last_turn_limited', 'minimum', !next && minimum > 0],
      ['turn_starts_early', 'startMin', before && !startsAfter(each, before)],
    ];
    return checks
      .filter(([, , fails]) => fails)
      .map(([code, field]) => ({ code, index, field }));
  });
}
