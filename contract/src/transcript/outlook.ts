import {
  FULL_WEIGHT,
  MAX_SCORE,
  PASSING_SCORE,
  scoreSoFar,
  totalWeight,
  type WeightedScore,
} from '../grades/scores';

export interface Outlook {
  /** The share of the final score that has no score yet, defined by the teacher or not. */
  restWeight: number;
  /** The lowest score in all of the rest that passes. Null when none does. */
  needed: number | null;
}

const EVERY_SCORE = Array.from(
  { length: MAX_SCORE * 10 + 1 },
  (_, tenths) => tenths / 10,
);

/** Undefined when nothing is left, or while the weights exceed 100 and so promise nothing. */
export function outlookOf(
  parts: readonly WeightedScore[],
): Outlook | undefined {
  const scored = parts.filter(part => part.score !== null);
  const restWeight = FULL_WEIGHT - totalWeight(scored);
  if (restWeight <= 0 || totalWeight(parts) > FULL_WEIGHT) {
    return undefined;
  }
  const passesWith = (score: number): boolean =>
    (scoreSoFar([...scored, { weight: restWeight, score }]) ?? 0) >=
    PASSING_SCORE;
  return { restWeight, needed: EVERY_SCORE.find(passesWith) ?? null };
}
