import fc from 'fast-check';
import { finalScoreOf } from '../grades/scores';
import { outlookOf } from './outlook';

const part = (weight, score = null) => ({ weight, score });

it('counts on the final rounding: after 0.5 at 30%, 4.0 is enough', () => {
  expect(outlookOf([part(30, 0.5), part(70)])).toEqual({
    restWeight: 70,
    needed: 4,
  });
});

it('counts weight that has no assessment yet as still to come', () => {
  expect(outlookOf([part(40, 4), part(20)])).toEqual({
    restWeight: 60,
    needed: 2.3,
  });
});

it('tells a pass that is certain from one that is out of reach', () => {
  expect(outlookOf([part(60, 5)]).needed).toBe(0);
  expect(outlookOf([part(80, 2)]).needed).toBeNull();
});

it('says nothing when all is scored, or the weights exceed 100', () => {
  expect(
    outlookOf([part(33.4, 3), part(33.3, 3), part(33.3, 3)]),
  ).toBeUndefined();
  expect(outlookOf([part(60, 3), part(60)])).toBeUndefined();
});

it('names the very score from which the final result is a pass', () => {
  const anyScore = fc.nat(50).map(tenths => tenths / 10);
  const anyShare = fc.integer({ min: 1, max: 9999 });
  fc.assert(
    fc.property(anyShare, anyScore, anyScore, (share, first, last) => {
      const scored = part(share / 100, first);
      const final = finalScoreOf([scored, part((10000 - share) / 100, last)]);
      expect(final >= 3).toBe(last >= (outlookOf([scored]).needed ?? Infinity));
    }),
    { seed: 20, numRuns: 1000 },
  );
});
