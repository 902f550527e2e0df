import fc from 'fast-check';
import { validate } from '../validation';
import { money, typedMoney, writeAmount } from './money';

function read(input, schema = typedMoney) {
  const { value, faults } = validate(schema, input);
  return faults?.[0].code ?? value;
}

it.each([
  ['12.500.000', 12_500_000],
  ['12,500,000.50', 12_500_000.5],
  ['12.500.000,5', 12_500_000.5],
  ["$ 12'500.000", 12_500_000],
  [' 12 500 000,05 ', 12_500_000.05],
  ['12500000', 12_500_000],
  ['12.500', 12_500],
  ['12,500', 12_500],
  ['12,50', 12.5],
  ['0', 0],
  ['12.500.00', 'ambiguous_amount'],
  ['12500.000', 'ambiguous_amount'],
  ['12.500,000', 'ambiguous_amount'],
  ['1,25,000', 'ambiguous_amount'],
  ['0.500', 'ambiguous_amount'],
  ['12 millones', 'not_an_amount'],
  ['-5', 'not_an_amount'],
  ['1e6', 'not_an_amount'],
  ['1.000.000.000.000', 'amount_too_large'],
  [' ', 'required'],
])('reads %j as %j', (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

it('reads back every amount that it writes, in either language', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 99_999_999_999_999 }),
      fc.constantFrom('en', 'es'),
      (cents, language) => {
        expect(read(writeAmount(cents / 100, language))).toBe(cents / 100);
      },
    ),
    { seed: 5 },
  );
});

it('refuses a third decimal rather than rounding it', () => {
  expect(read(10.005, money)).toBe('too_many_decimals');
});

it('writes every digit of a total', () => {
  expect(writeAmount('19999999999999800.01', 'es')).toBe(
    '19.999.999.999.999.800,01',
  );
  expect(writeAmount('1500.00', 'en')).toBe('1,500');
});
