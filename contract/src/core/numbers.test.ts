import { parseNumber } from './numbers';

it.each([
  ['3,5', 3.5],
  [' 3.5 ', 3.5],
  ['040', 40],
  [',5', 0.5],
  ['4.', 4],
  ['  ', null],
  ['1.000', NaN],
  ['1,2,3', NaN],
  ['1e3', NaN],
  ['-', NaN],
])('reads %j as %p', (typed, value) => {
  expect(parseNumber(typed)).toBe(value);
});
