import fc from 'fast-check';
import { turnSizes } from './turns';

it('counts a student who just reaches a minimum in that turn', () => {
  const counts = [
    { merit: 0, students: 7 },
    { merit: 3.99, students: 2 },
    { merit: 4, students: 1 },
  ];
  expect(turnSizes([4, 3, 0], counts)).toEqual([1, 2, 7]);
});

it('gives every student exactly one turn', () => {
  const merit = fc.nat(200);
  fc.assert(
    fc.property(fc.array(merit), fc.array(merit), (minimums, merits) => {
      const sizes = turnSizes(
        [...minimums, 0],
        merits.map(each => ({ merit: each, students: 1 })),
      );
      expect(sizes.reduce((sum, size) => sum + size)).toBe(merits.length);
    }),
    { seed: 7 },
  );
});
