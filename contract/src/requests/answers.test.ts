import fc from 'fast-check';
import { validate } from '../validation';
import { answersTo } from './answers';

const schema = answersTo([
  { key: 'why', type: 'text' },
  { key: 'cost', type: 'number' },
  { key: 'day', type: 'date' },
  { key: 'by', type: 'choice', options: ['Bus', 'Plane'] },
  { key: 'proof', type: 'attachment' },
]);

it('keeps a zero, and leaves out what is blank', () => {
  expect(schema.parse({ why: ' \n', cost: 0, day: null, by: 'Bus' })).toEqual({
    cost: 0,
    by: 'Bus',
  });
});

it.each([
  [{ why: 7 }, 'invalid_value'],
  [{ why: 'x'.repeat(2001) }, 'too_long'],
  [{ cost: '12' }, 'not_a_number'],
  [{ cost: NaN }, 'not_a_number'],
  [{ day: '2027-02-30' }, 'invalid_date'],
  [{ by: 'Boat' }, 'invalid_value'],
  [{ proof: 'letter.pdf' }, 'unknown_answer'],
  [{ other: 'x' }, 'unknown_answer'],
])('refuses a misfit (%#)', (answers, code) => {
  expect(validate(schema, answers).faults).toMatchObject([{ code }]);
});

it('takes again, unchanged, whatever it has taken', () => {
  const answers = fc.record({
    why: fc.option(fc.string({ unit: 'grapheme' })),
    cost: fc.option(fc.double({ min: -1e12, max: 1e12, noNaN: true })),
    by: fc.constantFrom('Bus', 'Plane', ''),
  });
  fc.assert(
    fc.property(answers, typed => {
      const kept = schema.parse(typed);
      expect(schema.parse(kept)).toEqual(kept);
    }),
    { seed: 8 },
  );
});
