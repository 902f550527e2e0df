import { z } from 'zod';
import type { Language } from '../core';

export const MAX_SCORE = 5;
export const PASSING_SCORE = 3;
export const FULL_WEIGHT = 100;

// Sums are made on whole numbers: in floats, 0.5 at 30% and 4.0 at 70% would fail.
const tenths = (value: number): number => Math.round(value * 10);
const hundredths = (value: number): number => Math.round(value * 100);

/** From 0.0 to 5.0. A second decimal is refused, never rounded. */
export const score = z
  .number()
  .refine(value => value >= 0 && value <= MAX_SCORE, {
    error: 'score_out_of_range',
    abort: true,
  })
  .refine(value => tenths(value) / 10 === value, 'score_too_precise');

/** A percentage of the final score. */
export const weight = z
  .number()
  .refine(
    value =>
      value > 0 && value <= FULL_WEIGHT && hundredths(value) / 100 === value,
    'invalid_weight',
  );

export interface WeightedScore {
  weight: number;
  /** Null is a blank, which is not zero. */
  score: number | null;
}

export function totalWeight(parts: readonly { weight: number }[]): number {
  return parts.reduce((sum, part) => sum + hundredths(part.weight), 0) / 100;
}

/** The weighted average of the scores given until now, rounded half-up to one decimal. */
export function scoreSoFar(parts: readonly WeightedScore[]): number | null {
  let points = 0;
  let covered = 0;
  for (const part of parts) {
    if (part.score !== null) {
      points += tenths(part.score) * hundredths(part.weight);
      covered += hundredths(part.weight);
    }
  }
  return covered === 0
    ? null
    : Math.floor((2 * points + covered) / (2 * covered)) / 10;
}

/** Null until the weights total 100 and no score is blank. */
export function finalScoreOf(parts: readonly WeightedScore[]): number | null {
  const isComplete =
    totalWeight(parts) === FULL_WEIGHT &&
    parts.every(part => part.score !== null);
  return isComplete ? scoreSoFar(parts) : null;
}

/** `3.5` or `3,5`, and a dash for a blank. */
export function scoreText(value: number | null, language: Language): string {
  return value?.toFixed(1).replace('.', language === 'es' ? ',' : '.') ?? '–';
}
