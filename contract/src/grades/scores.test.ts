import fc from 'fast-check';
import { validate } from '../validation';
import { finalScoreOf, score, scoreSoFar, totalWeight, weight } from './scores';

const parts = (...pairs) =>
  pairs.map(pair => ({ score: pair[0], weight: pair[1] }));

it.each([
  [3.1, parts([4, 40], [2.5, 60])],
  [3, parts([0.5, 30], [4, 70])],
  [2.9, parts([3, 45], [2.9, 55])],
  [0, parts([0, 100])],
  [null, parts([4, 30], [4, 60])],
  [null, parts([4, 40], [null, 60])],
])('gives a final score of %p for %j', (expected, given) => {
  expect(finalScoreOf(given)).toBe(expected);
});

it('totals weights exactly', () => {
  expect(totalWeight(parts([0, 33.4], [0, 33.3], [0, 33.3]))).toBe(100);
});

it('leaves blanks out of the score so far, and counts zeros', () => {
  expect(scoreSoFar(parts([4, 20], [null, 80]))).toBe(4);
  expect(scoreSoFar(parts([4, 20], [0, 20], [null, 60]))).toBe(2);
  expect(scoreSoFar(parts([null, 100]))).toBeNull();
});

it('rounds to the nearest tenth, and a half upwards', () => {
  const pair = fc.tuple(fc.nat(50), fc.integer({ min: 1, max: 20 }));
  fc.assert(
    fc.property(fc.array(pair, { minLength: 1 }), pairs => {
      const rounded = scoreSoFar(
        parts(...pairs.map(([tenths, share]) => [tenths / 10, share * 0.05])),
      );
      const covered = pairs.reduce((sum, [, share]) => sum + share, 0);
      const exact = pairs.reduce((sum, [a, b]) => sum + a * b, 0);
      const twiceTheError = 2 * (Math.round(rounded * 10) * covered - exact);
      return twiceTheError > -covered && twiceTheError <= covered;
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.each([
  [0, undefined],
  [4.1, undefined],
  [5, undefined],
  [3.55, 'score_too_precise'],
  [5.1, 'score_out_of_range'],
  [-0.1, 'score_out_of_range'],
])('answers a score of %p with %p', (value, code) => {
  expect(validate(score, value).faults?.[0].code).toBe(code);
});

it.each([0, 100.01, 33.333])('refuses a weight of %p', value => {
  expect(validate(weight, value).faults[0].code).toBe('invalid_weight');
});
